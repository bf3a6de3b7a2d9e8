import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import {
  launchImageLibraryAsync,
  UIImagePickerPreferredAssetRepresentationMode,
} from 'expo-image-picker';
import type { FilePicker } from '../services';
import { outsideFile } from './outsideFile';

/** Keeps a receipt or a piston crown sharp, at a fraction of the upload. */
const PHOTO_QUALITY = 0.8;

// Both are the system's own pickers, which need no permission.
export const picker: FilePicker = {
  async pickDocuments({ multiple }) {
    // Every type is offered, because most loggers' formats have none that a phone knows.
    const { assets } = await getDocumentAsync({ multiple });
    return (assets ?? []).map(({ uri, name, mimeType }) =>
      outsideFile(new File(uri), name, mimeType),
    );
  },

  async pickPhotos() {
    const { assets } = await launchImageLibraryAsync({
      mediaTypes: 'images',
      allowsMultipleSelection: true,
      quality: PHOTO_QUALITY,
      // JPEG in place of HEIC, which a teammate's Android phone may not open.
      preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Compatible,
    });
    return (assets ?? []).map(({ uri, fileName }) => {
      const file = new File(uri);
      // `fileName` is the original's, whose format may differ from this copy's.
      const title = fileName?.replace(/\.\w+$/, '') ?? 'Photo';
      return outsideFile(file, `${title}${file.extension}`);
    });
  },
};

import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';
import type { Sharing } from '../services';
import { newPassingFolder, saving, writeBytes } from './disk';
import { safeFileName } from './safeFileName';

export const sharing: Sharing = {
  async shareFile({ name, mime, bytes }) {
    const file = new File(newPassingFolder(), safeFileName(name));
    await saving(() => writeBytes(file, bytes));
    await shareAsync(file.uri, { mimeType: mime });
  },

  async shareText(text) {
    await Share.share({ message: text });
  },
};

import { File } from 'expo-file-system';
import { startActivityAsync } from 'expo-intent-launcher';
import { shareAsync } from 'expo-sharing';
import { Platform, Share } from 'react-native';
import { Failure } from '../../lib/errors';
import type { OutgoingFile, Sharing } from '../services';
import { newPassingFolder, saving, writeBytes } from './disk';
import { safeFileName } from './safeFileName';

/** Android's Intent.FLAG_GRANT_READ_URI_PERMISSION. */
const GRANT_READ = 1;

async function passingCopy({ name, bytes }: OutgoingFile): Promise<File> {
  const copy = new File(newPassingFolder(), safeFileName(name));
  await saving(() => writeBytes(copy, bytes));
  return copy;
}

/** Android's share sheet lists apps that send a file on, and none that only show it. */
async function viewOnAndroid(file: OutgoingFile): Promise<void> {
  const { contentUri } = await passingCopy(file);
  try {
    await startActivityAsync('android.intent.action.VIEW', {
      data: contentUri,
      type: file.mime,
      flags: GRANT_READ,
    });
  } catch (cause) {
    throw new Failure('invalid', 'No app on this phone could open this file. Share it instead.', {
      cause,
    });
  }
}

export const sharing: Sharing = {
  async shareFile(file) {
    const { uri } = await passingCopy(file);
    await shareAsync(uri, { mimeType: file.mime });
  },

  viewFile: Platform.OS === 'android' ? viewOnAndroid : undefined,

  async shareText(text) {
    await Share.share({ message: text });
  },
};

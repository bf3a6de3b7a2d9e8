import { File } from 'expo-file-system';
import * as Linking from 'expo-linking';
import { AppState } from 'react-native';
import type { CrashReporter, Links, OutsideFile } from '../services';
import { arrivals } from './arrivals';
import { moveFile, newPassingFolder } from './disk';
import { outsideFile } from './outsideFile';
import { safeFileName } from './safeFileName';

/** iOS copies an opened file into `Documents/Inbox` or `tmp/<app id>-Inbox`. */
const IOS_INBOX_FILE = /^file:\/\/.*Inbox\/[^/]+$/;

export function deviceLinks(crashReporter: CrashReporter): Links {
  const links = arrivals<string>();
  const openedFiles = arrivals<OutsideFile>();
  let launchUrl: string | null = null;

  async function receive(url: string | null): Promise<void> {
    if (url === null) return;
    if (!/^(content|file):/.test(url)) return links.deliver(url);
    const file = new File(url);
    // Android repeats the launching address when the app is reopened from the recent apps.
    if (!file.exists) return;
    if (url.startsWith('content:')) openedFiles.deliver(androidFile(file));
    else if (IOS_INBOX_FILE.test(url)) openedFiles.deliver(takeFromInbox(file));
  }

  async function receiveLaunchUrl(): Promise<void> {
    const url = await Linking.getInitialURL();
    if (url === launchUrl) return;
    launchUrl = url;
    await receive(url);
  }

  receiveLaunchUrl().catch(crashReporter.report);
  // On Android, Back ends the activity but not this code, and the next activity sends no event.
  AppState.addEventListener('change', (state) => {
    if (state === 'active') receiveLaunchUrl().catch(crashReporter.report);
  });
  Linking.addEventListener('url', ({ url }) => receive(url).catch(crashReporter.report));

  return {
    onLink: links.subscribe,
    onFile: openedFiles.subscribe,
    async openUrl(url) {
      await Linking.openURL(url);
    },
    openAppSettings: Linking.openSettings,
  };
}

/** A file manager's address ends in the file's name. A chat's or a mail's ends in an id. */
function androidFile(file: File): OutsideFile {
  return outsideFile(file, file.name.match(/[^:]+\.[a-z]\w*$/i)?.[0] ?? 'Shared file');
}

/** Nothing else empties the inbox, and iOS renames a file that is already in it. */
function takeFromInbox(file: File): OutsideFile {
  const { name } = file;
  const taken = new File(newPassingFolder(), safeFileName(name));
  moveFile(file, taken);
  return outsideFile(taken, name);
}

import { File, Paths } from 'expo-file-system';
import * as Linking from 'expo-linking';
import { AppState } from 'react-native';
import { deviceLinks } from '../links';

jest.mock('expo-crypto', () => ({ randomUUID: jest.requireActual('node:crypto').randomUUID }));
jest.mock('expo-linking', () => ({ getInitialURL: jest.fn(), addEventListener: jest.fn() }));

const INVITE = 'kerbline://join/ABCD2345';

async function launchedWith(url) {
  Linking.getInitialURL.mockResolvedValue(url);
  const links = deviceLinks({ report: console.error });
  await Linking.getInitialURL.mock.results.at(-1).value;
  return links;
}

async function returnToApp() {
  const [, onChange] = AppState.addEventListener.mock.lastCall;
  onChange('active');
  await Linking.getInitialURL.mock.results.at(-1).value;
}

function heardFrom(subscribe) {
  const heard = [];
  subscribe((item) => heard.push(item));
  return heard;
}

function savedFile(...path) {
  const file = new File(...path);
  file.create({ intermediates: true, overwrite: true });
  file.write(Uint8Array.of(1, 2, 3));
  return file;
}

it('keeps the launching link for the first listener alone', async () => {
  const links = await launchedWith(INVITE);

  expect(heardFrom(links.onLink)).toEqual([INVITE]);
  expect(heardFrom(links.onLink)).toEqual([]);
});

it('delivers a link that is opened while the app runs', async () => {
  const heard = heardFrom((await launchedWith(null)).onLink);
  const [, onUrl] = Linking.addEventListener.mock.lastCall;

  await onUrl({ url: INVITE });

  expect(heard).toEqual([INVITE]);
});

it('delivers a link that opens a new Android activity, after Back had closed the last', async () => {
  const heard = heardFrom((await launchedWith(null)).onLink);
  Linking.getInitialURL.mockResolvedValue(INVITE);

  await returnToApp();

  expect(heard).toEqual([INVITE]);
});

it('doesn’t repeat the launching link when the user returns to the app', async () => {
  const heard = heardFrom((await launchedWith(INVITE)).onLink);

  await returnToApp();

  expect(heard).toEqual([INVITE]);
});

it('takes a file out of iOS’s inbox under its own name', async () => {
  const inInbox = savedFile(Paths.document, 'Inbox', 'Heat 2.xrk');

  const [file] = heardFrom((await launchedWith(inInbox.uri)).onFile);

  expect(file).toMatchObject({ name: 'Heat 2.xrk', size: 3 });
  expect([...(await file.read())]).toEqual([1, 2, 3]);
  expect(inInbox.exists).toBe(false);
});

it('leaves the app’s own files alone when a link points at one', async () => {
  const own = savedFile(Paths.document, 'kerbline', 'raw', 'run');

  const links = await launchedWith(own.uri);

  expect(heardFrom(links.onFile)).toEqual([]);
  expect(own.exists).toBe(true);
});

it.each([
  ['content://files/document/primary%3ADownload%2FHeat%202.xrk', 'Heat 2.xrk'],
  ['content://files/document/primary%3Afinal.kerbline', 'final.kerbline'],
  ['content://chat/item/90211', 'Shared file'],
])('names Android’s %s "%s"', async (url, name) => {
  savedFile(url);

  expect(heardFrom((await launchedWith(url)).onFile)).toMatchObject([{ name }]);
});

it('ignores an Android address that has expired', async () => {
  const links = await launchedWith('content://chat/item/1');

  expect([...heardFrom(links.onFile), ...heardFrom(links.onLink)]).toEqual([]);
});

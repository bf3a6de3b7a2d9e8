import { memoryFiles } from '../dev/standIns/memory/memoryFiles';
import { memoryServices } from '../dev/standIns/memory/memoryServices';
import { memorySecrets, memoryStorage } from '../dev/standIns/memory/memoryStorage';
import { arrivals } from '../src/services/device/arrivals';

function outsideFile({ name, bytes, mime = 'application/octet-stream', size = bytes.length }) {
  return { name, mime, size, read: async () => bytes };
}

/**
 * A phone for tests. What it stores outlives the app, so a restart is handing `phone.services`
 * to a new `<App>` or `createAccount`. A test assigns the plain fields to set the scene.
 */
export function createPhone(api) {
  const [links, files] = [arrivals(), arrivals()];
  const networkListeners = new Set();
  let isOnline = true;

  const phone = {
    /** Replace it to lose, delay or answer requests to the API. */
    fetch: (url, init) => fetch(url, init),
    /** What the next picker returns, each `{ name, bytes, mime?, size? }`. */
    filesToPick: [],
    locationPermission: 'undetermined',
    /** What the user answers when asked for their location. */
    locationAnswer: 'granted',
    position: null,
    loggers: memoryServices(api.url).loggers,
    isFull: false,

    stored: { values: new Map(), secrets: new Map(), files: new Map() },
    sharedFiles: [],
    sharedTexts: [],
    /** URLs, `'app settings'` and `'Wi-Fi settings'`. */
    opened: [],
    wifiHolds: 0,
    crashes: [],
    crashUserId: null,

    setOnline(online) {
      isOnline = online;
      networkListeners.forEach((listener) => listener(online));
    },
    openLink: links.deliver,
    openFile: (file) => files.deliver(outsideFile(file)),
  };

  async function fetchIfOnline(url, init) {
    if (!isOnline) throw new TypeError('Network request failed');
    return phone.fetch(url, init);
  }

  function unlessFull(write) {
    return async (...args) => {
      if (phone.isFull) throw new Error('No space left on device');
      return write(...args);
    };
  }

  const storage = memoryStorage(phone.stored.values);
  const disk = memoryFiles(fetchIfOnline, phone.stored.files);
  const pick = async () => phone.filesToPick.splice(0).map(outsideFile);

  phone.services = {
    ...memoryServices(api.url, fetchIfOnline),
    storage: { ...storage, multiSet: unlessFull(storage.multiSet) },
    secrets: memorySecrets(phone.stored.secrets),
    files: { ...disk, write: unlessFull(disk.write), append: unlessFull(disk.append) },
    network: {
      subscribe(listener) {
        networkListeners.add(listener);
        listener(isOnline);
        return () => void networkListeners.delete(listener);
      },
    },
    loggers: {
      get defaultAddresses() {
        return phone.loggers.defaultAddresses;
      },
      clientFor: (logger) => phone.loggers.clientFor(logger),
    },
    wifi: {
      async holdDuring(work) {
        phone.wifiHolds += 1;
        return work().finally(() => (phone.wifiHolds -= 1));
      },
      openSettings: async () => void phone.opened.push('Wi-Fi settings'),
    },
    location: {
      permission: async () => phone.locationPermission,
      askPermission: async () => (phone.locationPermission = phone.locationAnswer),
      position: async () => (phone.locationPermission === 'granted' ? phone.position : null),
    },
    picker: { pickDocuments: pick, pickPhotos: pick },
    sharing: {
      shareFile: async (file) => void phone.sharedFiles.push(file),
      shareText: async (text) => void phone.sharedTexts.push(text),
    },
    links: {
      onLink: links.subscribe,
      onFile: files.subscribe,
      openUrl: async (url) => void phone.opened.push(url),
      openAppSettings: async () => void phone.opened.push('app settings'),
    },
    crashReporter: {
      setUserId: (userId) => void (phone.crashUserId = userId),
      report: (error) => void phone.crashes.push(error),
    },
  };
  return phone;
}

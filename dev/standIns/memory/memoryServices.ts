import { createHash, randomUUID } from 'node:crypto';
import { Failure } from '../../../src/lib/errors';
import type { Services } from '../../../src/services/services';
import { memoryFiles } from './memoryFiles';
import { memorySecrets, memoryStorage } from './memoryStorage';

const nothing = async (): Promise<void> => undefined;
const never = () => (): void => undefined;
const unreachable = (): Promise<never> => Promise.reject(new Failure('logger'));

/** A phone for Node: it stores in memory, reaches the API, and has nothing else around it. */
export function memoryServices(
  apiUrl: string,
  fetch: Services['fetch'] = (url, init) => globalThis.fetch(url, init),
): Services {
  return {
    apiUrl,
    fetch,
    network: { subscribe: never },
    storage: memoryStorage(),
    secrets: memorySecrets(),
    files: memoryFiles(fetch),
    crypto: {
      newId: () => randomUUID(),
      sha256: async (bytes) => createHash('sha256').update(bytes).digest('hex'),
    },
    loggers: {
      defaultAddresses: { http: '127.0.0.1:9', mychron: '127.0.0.1:9' },
      clientFor: () => ({ probe: unreachable, listFiles: unreachable, download: unreachable }),
    },
    wifi: { holdDuring: (work) => work(), openSettings: nothing },
    location: {
      permission: async () => 'denied',
      askPermission: async () => 'denied',
      position: async () => null,
    },
    picker: { pickDocuments: async () => [], pickPhotos: async () => [] },
    sharing: { shareFile: nothing, shareText: nothing },
    links: { onLink: never, onFile: never, openUrl: nothing, openAppSettings: nothing },
    crashReporter: { setUserId: () => undefined, report: (error) => console.error(error) },
  };
}

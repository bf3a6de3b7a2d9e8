import AsyncStorage from '@react-native-async-storage/async-storage';
import { cryptography } from '../../../src/services/device/cryptography';
import { network } from '../../../src/services/device/network';
import { loggerAccess } from '../../../src/services/loggers/loggerAccess';
import type { LoggerAccess } from '../../../src/services/loggers/loggerClient';
import type { Services } from '../../../src/services/services';
import { noSockets } from '../loggers/noSockets';
import { adaptTextInputs } from './adaptTextInputs';
import { browserFiles } from './browserFiles';
import { browserLinks } from './browserLinks';
import { browserLocation } from './browserLocation';
import { browserPicker } from './browserPicker';
import { browserSharing } from './browserSharing';

interface PreviewSettings extends Pick<Services, 'apiUrl' | 'crashReporter'> {
  defaultLoggerAddresses: LoggerAccess['defaultAddresses'];
}

/** Stand-ins for the browser preview. `?api=` and `?logger=` point it at another backend. */
export function browserServices({
  apiUrl,
  crashReporter,
  defaultLoggerAddresses,
}: PreviewSettings): Services {
  const query = new URLSearchParams(location.search);
  const fetch = window.fetch.bind(window);
  const http = query.get('logger') ?? defaultLoggerAddresses.http;
  adaptTextInputs();

  return {
    apiUrl: query.get('api') ?? apiUrl,
    fetch,
    network,
    storage: AsyncStorage,
    secrets: {
      read: AsyncStorage.getItem,
      write: AsyncStorage.setItem,
      remove: AsyncStorage.removeItem,
    },
    files: browserFiles(),
    crypto: cryptography,
    loggers: loggerAccess({
      fetch,
      sockets: noSockets,
      defaultAddresses: { ...defaultLoggerAddresses, http },
    }),
    wifi: { holdDuring: (work) => work(), openSettings: async () => undefined },
    location: browserLocation,
    picker: browserPicker,
    sharing: browserSharing,
    links: browserLinks(),
    crashReporter,
  };
}

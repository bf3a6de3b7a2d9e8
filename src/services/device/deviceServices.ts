import AsyncStorage from '@react-native-async-storage/async-storage';
import { Platform } from 'react-native';
import { loggerAccess } from '../loggers/loggerAccess';
import type { LoggerAccess } from '../loggers/loggerClient';
import type { CrashReporter, Services } from '../services';
import { cryptography } from './cryptography';
import { removePassingFolders, saving } from './disk';
import { files } from './files';
import { deviceLinks } from './links';
import { retryingAfterPrompt } from './localNetworkPrompt';
import { location } from './location';
import { network } from './network';
import { phoneSockets } from './phoneSockets';
import { picker } from './picker';
import { secrets } from './secrets';
import { sharing } from './sharing';
import { deviceWifi } from './wifi';

interface DeviceSettings {
  apiUrl: string;
  crashReporter: CrashReporter;
  defaultLoggerAddresses?: LoggerAccess['defaultAddresses'];
}

/** What each kind of logger usually calls itself on its own Wi-Fi. */
const USUAL_LOGGER_ADDRESSES = { http: '192.168.4.1', mychron: '10.0.0.1' };

/** The phone's own services. Call it once, at launch. */
export function deviceServices({
  apiUrl,
  crashReporter,
  defaultLoggerAddresses: defaultAddresses = USUAL_LOGGER_ADDRESSES,
}: DeviceSettings): Services {
  saving(removePassingFolders).catch(crashReporter.report);
  const loggers = loggerAccess({ fetch, sockets: phoneSockets, defaultAddresses });

  return {
    apiUrl,
    fetch,
    network,
    storage: AsyncStorage,
    secrets,
    files,
    crypto: cryptography,
    loggers: Platform.OS === 'ios' ? retryingAfterPrompt(loggers) : loggers,
    wifi: deviceWifi(crashReporter),
    location,
    picker,
    sharing,
    links: deviceLinks(crashReporter),
    crashReporter,
  };
}

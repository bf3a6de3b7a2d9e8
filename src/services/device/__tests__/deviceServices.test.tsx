import { NativeModules } from 'react-native';
import { startMyChron } from '../../../../dev/standIns/loggers/myChron';
import { copyOf, hashOf, RUN } from '../../../../test/loggerDownloads';
import { deviceServices } from '../deviceServices';
import { TcpSockets, UdpSockets } from './nativeSockets';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);

let logger;

function myChronOnPhone(nativeModules) {
  Object.assign(NativeModules, nativeModules);
  const { loggers } = deviceServices({
    apiUrl: 'https://kerbline.example.com',
    crashReporter: { report: console.error },
    defaultLoggerAddresses: { mychron: logger.address },
  });
  return loggers.clientFor({ kind: 'mychron', address: logger.address });
}

// react-native-udp logs each of its steps outside a release.
beforeAll(() => jest.spyOn(console, 'log').mockImplementation(() => {}));

beforeEach(async () => {
  logger = await startMyChron({ files: [RUN] });
});

afterEach(() => logger.stop());

it('starts without the socket libraries, and names another way to import', async () => {
  const client = myChronOnPhone({ TcpSockets: null, UdpSockets: null });

  await expect(copyOf(RUN).fetchWith(client)).rejects.toThrow('Import from files');
});

it('reads a MyChron’s serial through the phone’s UDP library', async () => {
  const client = myChronOnPhone({ TcpSockets, UdpSockets });

  expect(await client.probe()).toMatchObject({ serial: logger.serial });
});

it('finishes a dropped download through the phone’s TCP library', async () => {
  const client = myChronOnPhone({ TcpSockets, UdpSockets });
  const copy = copyOf(RUN);
  logger.controls.fault = { kind: 'drop', atByte: 100_000 };
  await expect(copy.fetchWith(client)).rejects.toThrow('Logger not reachable');

  logger.controls.fault = null;
  await copy.fetchWith(client);

  expect(hashOf(copy.bytes)).toBe(hashOf(RUN.bytes));
});

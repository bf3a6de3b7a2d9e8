import { startHttpLogger } from '../../../../dev/standIns/loggers/httpLogger';
import { startMyChron } from '../../../../dev/standIns/loggers/myChron';
import { nodeSockets } from '../../../../dev/standIns/loggers/nodeSockets';
import { copyOf, hashOf, listed, RUN } from '../../../../test/loggerDownloads';
import { Failure } from '../../../lib/errors';
import { httpLoggerClient } from '../httpLoggerClient';
import { myChronClient } from '../myChron/myChronClient';

const UNREACHABLE = { kind: 'logger', message: 'Logger not reachable, check you are on its Wi-Fi' };
const IMPATIENT_MS = 150;

const PLACES = [
  ['start', 0],
  ['middle', 100_000],
  ['end', RUN.bytes.length - 1],
];

describe.each([
  ['the HTTP logger', startHttpLogger, httpLoggerClient, fetch],
  ['a MyChron', startMyChron, myChronClient, nodeSockets],
])('the client of %s', (_, startLogger, clientOf, transport) => {
  let logger;
  let client;

  beforeEach(async () => {
    logger = await startLogger({ files: [RUN], serial: '4711' });
    client = clientOf(logger.address, transport);
  });

  afterEach(() => logger.stop());

  it('reads the serial', async () => {
    expect(await client.probe()).toMatchObject({ serial: '4711' });
  });

  it('lists each file with its date and size', async () => {
    expect(await client.listFiles()).toEqual([
      { name: 'a_0001.xrz', date: '2026-05-17T09:30:00', size: 200_000, position: null },
    ]);
  });

  it('lists nothing for a cleared logger', async () => {
    logger.controls.files = [];

    expect(await client.listFiles()).toEqual([]);
  });

  it('lists a logger that was never cleared', async () => {
    logger.controls.files = Array.from({ length: 3000 }, (_, n) => ({ ...RUN, name: `${n}.xrz` }));

    expect(await client.listFiles()).toHaveLength(3000);
  });

  it.each(['probe', 'listFiles'])(
    'fails %s as unreachable when the logger is off',
    async (call) => {
      await logger.stop();

      await expect(client[call]()).rejects.toMatchObject(UNREACHABLE);
    },
  );

  it('downloads a file byte for byte', async () => {
    const copy = copyOf(RUN);

    await copy.fetchWith(client);

    expect(hashOf(copy.bytes)).toBe(hashOf(RUN.bytes));
  });

  it('goes on from the bytes that the phone has', async () => {
    const copy = copyOf(RUN, { bytesHeld: 150_000 });

    await copy.fetchWith(client);

    expect(copy.offsets[0]).toBe(150_000);
    expect(hashOf(copy.bytes)).toBe(hashOf(RUN.bytes));
  });

  it('needs no logger for a file that the phone has whole', async () => {
    await logger.stop();

    await expect(copyOf(RUN, { bytesHeld: 200_000 }).fetchWith(client)).resolves.toBeUndefined();
  });

  it.each(PLACES)('fails when dropped at the %s, and a retry completes', async (_, atByte) => {
    const copy = copyOf(RUN);
    logger.controls.fault = { kind: 'drop', atByte };
    await expect(copy.fetchWith(client)).rejects.toMatchObject(UNREACHABLE);

    logger.controls.fault = null;
    await copy.fetchWith(client);

    expect(hashOf(copy.bytes)).toBe(hashOf(RUN.bytes));
  });

  it.each(PLACES)('fails when stalled at the %s, and a retry completes', async (_, atByte) => {
    const copy = copyOf(RUN);
    const impatientClient = clientOf(logger.address, transport, IMPATIENT_MS);
    logger.controls.fault = { kind: 'stall', atByte };
    await expect(copy.fetchWith(impatientClient)).rejects.toMatchObject(UNREACHABLE);

    logger.controls.fault = null;
    await copy.fetchWith(client);

    expect(hashOf(copy.bytes)).toBe(hashOf(RUN.bytes));
  });

  it('says when the file has left the logger', async () => {
    logger.controls.files = [];

    await expect(copyOf(RUN).fetchWith(client)).rejects.toThrow('no longer on the logger');
  });

  it.each([
    [0, 300_000],
    [150_000, 300_000],
    [150_000, 1_000],
  ])('adds nothing to %i bytes when the name now means a run of %i', async (bytesHeld, size) => {
    const copy = copyOf(RUN, { bytesHeld });
    logger.controls.files = [{ ...RUN, bytes: new Uint8Array(size) }];

    await expect(copy.fetchWith(client)).rejects.toThrow('has changed on the logger');
    expect(copy.offsets).toEqual([]);
  });

  it('doesn’t blame the logger for a full disk', async () => {
    const fullDisk = new Failure('storage');
    const download = { file: listed(RUN), fromByte: 0, onChunk: () => Promise.reject(fullDisk) };

    await expect(client.download(download)).rejects.toBe(fullDisk);
  });
});

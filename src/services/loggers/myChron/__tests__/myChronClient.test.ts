import { setTimeout as sleep } from 'node:timers/promises';
import { startMyChron } from '../../../../../dev/standIns/loggers/myChron';
import { nodeSockets } from '../../../../../dev/standIns/loggers/nodeSockets';
import { copyOf, hashOf, listed, RUN } from '../../../../../test/loggerDownloads';
import { loggerAccess } from '../../loggerAccess';
import { myChronClient } from '../myChronClient';

let logger;
let client;

beforeEach(async () => {
  logger = await startMyChron({ files: [RUN] });
  client = myChronClient(logger.address, nodeSockets);
});

afterEach(() => logger.stop());

/** A client that gets each piece of the TCP stream as `alter` makes it. */
function clientHearing(alter) {
  return myChronClient(logger.address, {
    ...nodeSockets,
    openTcp: (endpoint, listener) =>
      nodeSockets.openTcp(endpoint, {
        ...listener,
        onData: (bytes) => alter(bytes).forEach((piece) => listener.onData(piece)),
      }),
  });
}

it('reports no firmware', async () => {
  expect(await client.probe()).toMatchObject({ firmware: null });
});

it('gives no command but list, read and goodbye', async () => {
  await client.probe();
  await client.listFiles();
  await copyOf(RUN).fetchWith(client);

  expect(new Set(logger.log.operations)).toEqual(new Set([0x24, 0x02, 0x01]));
});

it('keeps sending keepalives while a download lasts', async () => {
  async function holdUntilSecondKeepalive() {
    while (logger.log.keepaliveCount < 2) await sleep(50);
  }

  await client.download({ file: listed(RUN), fromByte: 0, onChunk: holdUntilSecondKeepalive });

  expect(logger.log.keepaliveCount).toBeGreaterThan(1);
});

it('makes calls from all over the app take turns', async () => {
  const loggers = loggerAccess({ fetch, sockets: nodeSockets, defaultAddresses: {} });
  const saved = { kind: 'mychron', address: logger.address };
  const copy = copyOf(RUN);

  const [, files] = await Promise.all([
    copy.fetchWith(loggers.clientFor(saved)),
    loggers.clientFor(saved).listFiles(),
  ]);

  expect(files).toHaveLength(1);
  expect(copy.bytes).toHaveLength(200_000);
});

it.each(['startOver', 'hangUp'])(
  'starts over when the answer to resuming is %s',
  async (answer) => {
    const copy = copyOf(RUN, { bytesHeld: 65_472 });
    logger.controls.onResume = answer;

    await copy.fetchWith(client);

    expect(copy.offsets[0]).toBe(0);
    expect(hashOf(copy.bytes)).toBe(hashOf(RUN.bytes));
  },
);

it('reads frames that arrive a byte at a time', async () => {
  const trickled = clientHearing((bytes) => [...bytes].map((byte) => Uint8Array.of(byte)));

  expect(await trickled.listFiles()).toEqual([listed(RUN)]);
});

it('passes on nothing of a chunk whose sum is wrong', async () => {
  const copy = copyOf(RUN);
  const damaged = clientHearing((bytes) => [
    bytes.map((byte, index) => (byte === 101 && bytes[index - 1] === 100 ? 0 : byte)),
  ]);

  await expect(copy.fetchWith(damaged)).rejects.toThrow('damaged on the way');
  expect(copy.offsets).toEqual([]);
});

it('says when something else answers at the address', async () => {
  const router = clientHearing(() => [Buffer.from('HTTP/1.1 400 Bad Request\r\n\r\n')]);

  await expect(router.listFiles()).rejects.toThrow('it isn’t a MyChron’s');
});

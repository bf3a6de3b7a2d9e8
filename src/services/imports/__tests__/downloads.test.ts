import { nodeSockets } from '../../../../dev/standIns/loggers/nodeSockets';
import { MAX_FILE_BYTES } from '../../../../domain/files';
import { anEngine } from '../../../../test/builders';
import { openPaddock } from '../../../../test/paddock/openPaddock';
import { until } from '../../../../test/until';
import { httpLoggerClient } from '../../loggers/httpLoggerClient';
import { myChronClient } from '../../loggers/myChron/myChronClient';
import { HEAT, importer, NEXT_HEAT } from './importing';

const UNREACHABLE = 'Logger not reachable, check you are on its Wi-Fi';
const SIZE = HEAT.bytes.length;
const HALF = Math.floor(SIZE / 2);
const SHORT_SILENCE_MS = 500;

let paddock, owner, queue;
beforeEach(async () => {
  paddock = await openPaddock();
  owner = paddock.owner;
  queue = importer(paddock);
});

async function hasRawFile({ bytes }) {
  return Buffer.compare(await owner.data.files.read(queue.session.rawKey), bytes) === 0;
}

async function dropDownloadAt(atByte, kind = 'http') {
  const logger = await queue.addLogger([HEAT], kind);
  logger.controls.fault = { kind: 'drop', atByte };
  await queue.importAllFrom(logger);
  logger.controls.fault = null;
  return logger;
}

/** The clients give up on a silent logger sooner than usual, for this first try only. */
async function stallDownloadAt(atByte, kind) {
  const logger = await queue.addLogger([HEAT], kind);
  const { clientFor } = owner.phone.loggers;
  const { download } =
    kind === 'http'
      ? httpLoggerClient(logger.address, fetch, SHORT_SILENCE_MS)
      : myChronClient(logger.address, nodeSockets, SHORT_SILENCE_MS);
  owner.phone.loggers.clientFor = () => ({ ...clientFor(logger), download });
  logger.controls.fault = { kind: 'stall', atByte };
  await queue.importAllFrom(logger);
  logger.controls.fault = null;
  owner.phone.loggers.clientFor = clientFor;
}

describe.each(['http', 'mychron'])('a download from a logger of kind %s', (kind) => {
  it.each([
    ['start', 0],
    ['middle', HALF],
    ['end', SIZE - 1],
  ])('fails when dropped at its %s, and is whole after a retry', async (_, atByte) => {
    await dropDownloadAt(atByte, kind);
    expect(queue.job).toMatchObject({ stage: 'download', failure: { message: UNREACHABLE } });

    await queue.retry();

    expect(await hasRawFile(HEAT)).toBe(true);
  });

  it('fails when it stalls, and is whole after a retry', async () => {
    await stallDownloadAt(HALF, kind);
    expect(queue.job).toMatchObject({ stage: 'download', failure: { message: UNREACHABLE } });

    await queue.retry();

    expect(await hasRawFile(HEAT)).toBe(true);
  });
});

it('goes on from the bytes that it has, also after a restart', async () => {
  await dropDownloadAt(HALF);
  await owner.restart();
  const { clientFor } = owner.phone.loggers;
  const asked = [];
  owner.phone.loggers.clientFor = (logger) => ({
    ...clientFor(logger),
    download: (download) => asked.push(download.fromByte) && clientFor(logger).download(download),
  });

  await queue.retry();

  expect(asked).toEqual([HALF]);
});

it('retries all of a logger’s failed downloads with one Retry', async () => {
  const logger = await queue.addLogger([HEAT, NEXT_HEAT]);
  logger.controls.fault = { kind: 'drop', atByte: HALF };
  await queue.importAllFrom(logger);
  logger.controls.fault = null;

  await queue.retry();

  expect(owner.records.list('session')).toHaveLength(2);
});

it('starts over with a logger that can’t resume', async () => {
  const logger = await dropDownloadAt(HALF);
  logger.controls.ignoresRange = true;

  await queue.retry();

  expect(await hasRawFile(HEAT)).toBe(true);
});

it('starts over when the file has changed size since it was picked', async () => {
  const logger = await dropDownloadAt(HALF);
  logger.controls.files = [{ ...HEAT, bytes: NEXT_HEAT.bytes }];

  await queue.retry();

  expect(await hasRawFile(NEXT_HEAT)).toBe(true);
});

it('never finishes a download with another run of the same name and size', async () => {
  const logger = await dropDownloadAt(HALF);
  logger.controls.files = [{ ...HEAT, date: NEXT_HEAT.date }];

  await queue.retry();

  expect(queue.job.failure.message).toBe('This recording is no longer on the logger.');
});

it('takes nothing from another logger at the same address', async () => {
  const logger = await queue.addLogger([HEAT, NEXT_HEAT]);
  await owner.save('logger', { ...logger, serial: 'KL-1' });

  await queue.importAllFrom(logger);

  const failure = { message: expect.stringContaining('another logger (serial KL-204817)') };
  expect(queue.jobs).toMatchObject([{ failure }, { failure }]);
});

it('refuses a file over the limit without downloading any of it', async () => {
  const logger = await queue.addLogger([{ ...HEAT, bytes: new Uint8Array(MAX_FILE_BYTES + 1) }]);

  await queue.importAllFrom(logger);

  expect(queue.job.failure.message).toBe('This file is larger than the 25 MB limit.');
  expect(owner.phone.stored.files.size).toBe(0);
});

it('says that a logger’s empty file is empty', async () => {
  await queue.importAllFrom(await queue.addLogger([{ ...HEAT, bytes: new Uint8Array() }]));

  expect(queue.job.failure.message).toBe('This file is empty.');
});

it('lets go of the Wi-Fi after a failed download, and then asks for a sync', async () => {
  const holdsAtRequest = [];
  owner.data.imports.start(() => holdsAtRequest.push(owner.phone.wifiHolds));

  await dropDownloadAt(HALF);

  expect(holdsAtRequest).toEqual([0]);
});

it('holds the Wi-Fi while bytes come in, and not while it reads them', async () => {
  const holds = { download: new Set(), read: new Set() };
  owner.data.imports.progress.subscribe((progress) => {
    const { id, stage } = queue.job;
    if (progress[id] > 0 || stage === 'read') holds[stage]?.add(owner.phone.wifiHolds);
  });

  await queue.importAllFrom(await queue.addLogger([HEAT]));

  expect(holds).toEqual({ download: new Set([1]), read: new Set([0]) });
});

it('leaves nothing of a download that is discarded on its way', async () => {
  const importing = queue.importAllFrom(await queue.addLogger([HEAT]));
  await until(owner.data.imports.progress, (progress) => progress[queue.job?.id] > 0);

  await queue.discard();
  await importing;

  expect([queue.jobs.length, owner.phone.stored.files.size]).toEqual([0, 0]);
});

it('has the logger remember its driver, kart and engine', async () => {
  const engine = await owner.save('engine', anEngine());
  const logger = await queue.addLogger([HEAT]);

  await queue.importAllFrom(logger, { engineId: engine.id });

  expect(owner.records.get('logger', logger.id)).toMatchObject({
    lastDriverId: paddock.driver.id,
    lastVehicleId: paddock.kart.id,
    lastEngineId: engine.id,
  });
});

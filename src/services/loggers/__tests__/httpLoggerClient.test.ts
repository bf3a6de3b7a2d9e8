import { startHttpLogger } from '../../../../dev/standIns/loggers/httpLogger';
import { copyOf, hashOf, RUN } from '../../../../test/loggerDownloads';
import { httpLoggerClient } from '../httpLoggerClient';

function clientAnswered(body, init) {
  return httpLoggerClient('logger.example.com', async () => new Response(body, init));
}

describe('against the stand-in', () => {
  let logger;
  let client;

  beforeEach(async () => {
    logger = await startHttpLogger({ files: [RUN] });
    client = httpLoggerClient(logger.address, fetch);
  });

  afterEach(() => logger.stop());

  it('starts over when the logger ignores Range', async () => {
    const copy = copyOf(RUN, { bytesHeld: 150_000 });
    logger.controls.ignoresRange = true;

    await copy.fetchWith(client);

    expect(copy.offsets[0]).toBe(0);
    expect(hashOf(copy.bytes)).toBe(hashOf(RUN.bytes));
  });

  it('escapes a file’s name', async () => {
    const file = { ...RUN, name: 'day 1/finale #2 100%?.csv' };
    const copy = copyOf(file);
    logger.controls.files = [file];

    await copy.fetchWith(client);

    expect(copy.bytes).toHaveLength(200_000);
  });
});

it('takes a logger that reports no firmware', async () => {
  expect(await clientAnswered('{"serial":"7"}').probe()).toEqual({ serial: '7', firmware: null });
});

it('says that a router’s web page is no logger’s answer', async () => {
  await expect(clientAnswered('<html></html>').probe()).rejects.toThrow('it isn’t JSON');
});

it('names the status of a refusal', async () => {
  await expect(clientAnswered('', { status: 500 }).probe()).rejects.toThrow('status 500');
});

it('names the field at fault in a list', async () => {
  const list = JSON.stringify([{ name: 'run.csv', date: '17/05/2026', size: 1 }]);

  await expect(clientAnswered(list).listFiles()).rejects.toThrow('“date” is missing or wrong');
});

it('fails a download that ends early without having given its length', async () => {
  const client = clientAnswered(RUN.bytes.subarray(0, 10));

  await expect(copyOf(RUN).fetchWith(client)).rejects.toThrow('Logger not reachable');
});

it('fails a download that runs past the listed size', async () => {
  const client = clientAnswered(new Uint8Array(200_001));

  await expect(copyOf(RUN).fetchWith(client)).rejects.toThrow('has changed on the logger');
});

it('refuses a range other than the one that it asked for', async () => {
  const headers = { 'Content-Range': 'bytes 512-199999/200000' };
  const client = clientAnswered(RUN.bytes.subarray(512), { status: 206, headers });

  await expect(copyOf(RUN, { bytesHeld: 600 }).fetchWith(client)).rejects.toThrow('wrong range');
});

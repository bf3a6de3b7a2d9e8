import { deepEqual, equal, ok } from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { inflateSync } from 'node:zlib';
import type { LoggerClient } from '../../src/services/loggers/loggerClient';
import {
  chunkRequest,
  GOODBYE,
  HELLO,
  KEEPALIVE,
  LIST_COMMAND,
  readCommand,
} from '../../src/services/loggers/myChron/messages';
import { myChronClient } from '../../src/services/loggers/myChron/myChronClient';
import type { Socket, SocketListener } from '../../src/services/loggers/sockets';

type Capture = (name: string) => Buffer;

const DOWNLOADED_NAME = 'a_0053.xrz';

const CHECKS: Record<string, (capture: Capture) => Promise<void>> = {
  requests: checkRequests,
  identity: checkIdentity,
  list: checkList,
  download: checkDownload,
};

/**
 * Holds the MyChron client against traffic captured from a real MyChron 6, laid out as in
 * Zenardi/racestudio-macos. `folder` holds `mychron6/`. Resolves with the faults.
 */
export async function checkCaptures(folder: string): Promise<string[]> {
  const capture: Capture = (name) => readFileSync(path.join(folder, 'mychron6', `${name}.bin`));
  const faults: string[] = [];
  for (const [subject, check] of Object.entries(CHECKS)) {
    await check(capture).catch((error) => faults.push(`MyChron ${subject}: ${error}`));
  }
  return faults;
}

/** A client whose logger sends these replies, whatever it is asked. */
function clientHearing(replies: Buffer[]): LoggerClient {
  function open(_: unknown, listener: SocketListener): Socket {
    listener.onOpen();
    for (const reply of replies) listener.onData(reply);
    return { send: () => {}, close: listener.onEnd };
  }
  return myChronClient('replay', { openTcp: open, openUdp: open });
}

async function checkRequests(capture: Capture): Promise<void> {
  deepEqual(Buffer.from(KEEPALIVE), capture('discovery/probe'));
  deepEqual(Buffer.from(HELLO), capture('client/hello_request'));
  deepEqual(Buffer.from(chunkRequest(65_472)), capture('transfer/ack'));
  deepEqual(commandIn(LIST_COMMAND), commandIn(capture('client/catalog_request')));
  deepEqual(commandIn(readCommand(DOWNLOADED_NAME)), commandIn(capture('transfer/open_request')));
  deepEqual(commandIn(GOODBYE), commandIn(capture('client/close_request')));
}

/** Without the tag and byte 25, in which the clients that loggers are known to obey differ. */
function commandIn(frame: Uint8Array): Buffer {
  return Buffer.from(frame.subarray(12, 76)).fill(0, 25, 26);
}

async function checkIdentity(capture: Capture): Promise<void> {
  const info = await clientHearing([capture('discovery/response')]).probe();
  // The capture's serial is blanked.
  deepEqual(info, { serial: '0', firmware: null });
}

async function checkList(capture: Capture): Promise<void> {
  const list = capture('client/catalog_response');
  const opening = ['control/hello', 'client/catalog_echo', 'client/catalog_header'].map(capture);
  const files = await clientHearing([...opening, list]).listFiles();

  const rows = list.toString('latin1').split('\r\n').slice(1, -1);
  equal(files.length, rows.length);
  files.forEach(({ name, size, date, position }, index) => {
    const [year, month, day, time] = date.split(/[-T]/);
    ok(rows[index].startsWith(`${name},${size},${day}/${month}/${year},${time},`), name);
    ok(position, `${name} has no position`);
    const place = [position.lat, position.lon].map((degrees) => Math.round(degrees * 1e7));
    ok(rows[index].includes(`,${place.join(',')},`), `${name} has the wrong position`);
  });
}

async function checkDownload(capture: Capture): Promise<void> {
  const replies = ['open_ack', 'length_response', 'session_stream'].map((name) =>
    capture(`transfer/${name}`),
  );
  const size = capture('transfer/length_response').readUInt32LE(28);
  const chunks: Uint8Array[] = [];

  await clientHearing([capture('control/hello'), ...replies]).download({
    file: { name: DOWNLOADED_NAME, size, date: '', position: null },
    fromByte: 0,
    onChunk: async (bytes) => void chunks.push(bytes),
  });

  // Inflating checks the sum that the logger made of the whole recording.
  equal(inflateSync(Buffer.concat(chunks)).toString('latin1', 0, 5), '<hCNF');
}

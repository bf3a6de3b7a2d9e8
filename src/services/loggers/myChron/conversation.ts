import { unreadableAnswer } from '../loggerFailures';
import type { Channel } from './channel';
import { readFrame } from './frames';
import {
  checkGreeting,
  chunkRequest,
  ECHO_STATUS,
  GOODBYE,
  HELLO,
  parseChunk,
  parseEcho,
} from './messages';

/** What a command fetches: the list, or a recording. */
export interface Transfer {
  size: number;
  /** The logger decides how many bytes come. */
  chunkAt(offset: number): Promise<Uint8Array>;
}

/** Says hello, gives one command and says goodbye. `take` gets null when there is nothing. */
export async function converse<Result>(
  channel: Channel,
  command: Uint8Array,
  take: (transfer: Transfer | null) => Promise<Result>,
): Promise<Result> {
  channel.send(HELLO);
  checkGreeting(await readFrame(channel.read));
  try {
    channel.send(command);
    const size = await readSize(channel);
    if (size === null) return await take(null);
    return await take({ size, chunkAt: (offset) => fetchChunk(channel, offset, size) });
  } finally {
    channel.send(GOODBYE);
  }
}

async function readSize(channel: Channel): Promise<number | null> {
  let echo = parseEcho(await readFrame(channel.read));
  if (echo.status === ECHO_STATUS.accepted) echo = parseEcho(await readFrame(channel.read));
  if (echo.status === ECHO_STATUS.ready) return echo.size;
  if (echo.status === ECHO_STATUS.nothingThere) return null;
  throw unreadableAnswer(`it has status ${echo.status}`);
}

async function fetchChunk(channel: Channel, offset: number, size: number): Promise<Uint8Array> {
  channel.send(chunkRequest(offset));
  const chunk = parseChunk(await readFrame(channel.read));
  if (chunk.offset !== offset || offset + chunk.bytes.length > size) {
    throw unreadableAnswer('it has the wrong range');
  }
  return chunk.bytes;
}

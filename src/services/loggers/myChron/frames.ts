import { strFromU8, strToU8 } from 'fflate';
import { viewOf } from '../../../telemetry/formats/arrays';
import { unreadableAnswer } from '../loggerFailures';

/** Resolves with exactly that many of a stream's next bytes. */
type ReadBytes = (length: number) => Promise<Uint8Array>;

const HEAD_BYTES = 12;
const TAIL_BYTES = 8;

/** The largest frame is a chunk of 65,472 bytes after its offset. */
const MAX_PAYLOAD_BYTES = 65_536;

/** A frame has the layout of an XRK file's tagged record. */
export function taggedFrame(tag: string, payload: Uint8Array): Uint8Array {
  const frame = new Uint8Array(HEAD_BYTES + payload.length + TAIL_BYTES);
  frame.set(strToU8(`<h${tag}\0\0\0\0\0>`));
  frame.set(payload, HEAD_BYTES);
  frame.set(strToU8(`<${tag}\0\0>`), HEAD_BYTES + payload.length);
  viewOf(frame).setUint32(6, payload.length, true);
  viewOf(frame).setUint16(frame.length - 3, checksumOf(payload), true);
  return frame;
}

/** Resolves with the next frame's payload. */
export async function readFrame(read: ReadBytes): Promise<Uint8Array> {
  const head = await read(HEAD_BYTES);
  const length = viewOf(head).getUint32(6, true);
  if (!strFromU8(head, true).startsWith('<hST') || length > MAX_PAYLOAD_BYTES) {
    throw unreadableAnswer('it isn’t a MyChron’s');
  }
  const payload = await read(length);
  const checksum = viewOf(await read(TAIL_BYTES)).getUint16(5, true);
  if (checksum !== checksumOf(payload)) throw unreadableAnswer('it was damaged on the way');
  return payload;
}

function checksumOf(payload: Uint8Array): number {
  return payload.reduce((sum, byte) => sum + byte, 0) % 0x10000;
}

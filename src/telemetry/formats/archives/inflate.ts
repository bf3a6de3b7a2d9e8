import { Unzlib } from 'fflate';
import { Failure } from '../../../lib/errors';
import type { Pause } from '../../pause';
import { feedInSlices, UnpackedBytes } from './unpacking';

/** Recordings unpack to two or three times their size, so the buffer seldom has to grow. */
const USUAL_EXPANSION = 3;

export function isZlib(bytes: Uint8Array): boolean {
  return bytes[0] === 0x78 && [0x01, 0x5e, 0x9c, 0xda].includes(bytes[1]);
}

/** Inflates as far as the stream is whole, because a logger that loses power never ends it. */
export async function inflate(packed: Uint8Array, pause: Pause): Promise<Uint8Array> {
  const unpacked = new UnpackedBytes(USUAL_EXPANSION * packed.length);
  try {
    await feedInSlices(new Unzlib((chunk) => unpacked.add(chunk)), packed, pause);
  } catch (error) {
    if (error instanceof Failure) throw error;
  }
  return unpacked.bytes;
}

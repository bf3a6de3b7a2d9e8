import type { Pause } from '../../pause';
import { checkUnpackedSize, MAX_UNPACKED_BYTES } from '../limits';

/** Deflate expands at most 1,032 times, so one slice can't overshoot the limit by much. */
const SLICE_BYTES = 4096;
/** Twice the longest deflate block that gives no output until it is whole. */
const MAX_SILENT_SLICES = (2 * 65_536) / SLICE_BYTES;

interface Unpacker {
  push(slice: Uint8Array): void;
}

export async function feedInSlices(
  unpacker: Unpacker,
  packed: Uint8Array,
  pause: Pause,
): Promise<void> {
  for (let at = 0; at < packed.length; at += SLICE_BYTES) {
    unpacker.push(packed.subarray(at, at + SLICE_BYTES));
    await pause(at / packed.length);
  }
}

/** Collects the output of one deflate stream. */
export class UnpackedBytes {
  private buffer: Uint8Array;
  private length = 0;
  private silentSlices = 0;

  constructor(expectedBytes: number) {
    this.buffer = new Uint8Array(Math.min(expectedBytes, MAX_UNPACKED_BYTES));
  }

  get bytes(): Uint8Array {
    return this.buffer.subarray(0, this.length);
  }

  add(chunk: Uint8Array): void {
    // fflate copies all that follows a stream's end again for each slice, which would take minutes.
    this.silentSlices = chunk.length === 0 ? this.silentSlices + 1 : 0;
    if (this.silentSlices > MAX_SILENT_SLICES) throw new Error('The deflate stream has ended');

    const length = this.length + chunk.length;
    checkUnpackedSize(length);
    if (length > this.buffer.length) {
      const larger = new Uint8Array(Math.min(2 * length, MAX_UNPACKED_BYTES));
      larger.set(this.bytes);
      this.buffer = larger;
    }
    this.buffer.set(chunk, this.length);
    this.length = length;
  }
}

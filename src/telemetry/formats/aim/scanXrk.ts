import type { Pause } from '../../pause';
import { viewOf } from '../arrays';
import { addPayload, layoutOf, payloadLength, type XrkIndex } from './xrkIndex';

const STEP_BYTES = 32 * 1024;
/** Only a channel table is longer, and that is read record by record. */
const MAX_PAYLOAD_BYTES = 16 * 1024;

const [OPEN_SAMPLES, CLOSE_SAMPLES, OPEN_TAG, CLOSE_TAG, HEADER] = new TextEncoder().encode(
  '()<>h',
);
export const [SINGLE, BURST, GROUP, EXPANSION] = new TextEncoder().encode('SMGc');
const EXPANSION_SAMPLE = 6;

function sumOf(bytes: Uint8Array, from: number, to: number): number {
  let sum = 0;
  for (let at = from; at < to; at++) sum += bytes[at];
  return sum & 0xffff;
}

/** Short tags are padded with a NUL or a space. */
function tagAt(bytes: Uint8Array, at: number): string {
  const tag = String.fromCharCode(bytes[at], bytes[at + 1], bytes[at + 2]);
  return bytes[at + 3] > 0x20 ? tag + String.fromCharCode(bytes[at + 3]) : tag;
}

// Each of these notes the record at `at` and returns where the next begins. Where no whole record
// starts, that is one byte on, because records get cut short and overwritten.

function noteTagged(index: XrkIndex, at: number): number {
  const { bytes, view } = index;
  if (bytes[at + 1] !== HEADER || bytes[at + 11] !== CLOSE_TAG) return at + 1;
  const tag = tagAt(bytes, at + 2);
  const payload = { at: at + 12, length: payloadLength(index, at + 12) };
  if (tag === 'CNF') return payload.at;

  const end = payload.at + payload.length;
  if (bytes[end] !== OPEN_TAG || bytes[end + 7] !== CLOSE_TAG) return at + 1;
  if (view.getInt32(end + 1) !== view.getInt32(at + 2)) return at + 1;
  const isIntact =
    payload.length <= MAX_PAYLOAD_BYTES &&
    sumOf(bytes, payload.at, end) === view.getUint16(end + 5, true);
  if (isIntact) addPayload(index, tag, payload);
  return end + 8;
}

function noteBurst({ bytes, channels }: XrkIndex, at: number): number {
  const channel = channels[bytes[at + 6] | (bytes[at + 7] << 8)];
  const count = bytes[at + 8] | (bytes[at + 9] << 8);
  if (!channel || count === 0) return at + 1;
  const end = at + 10 + count * channel.width;
  if (bytes[end] !== CLOSE_SAMPLES) return at + 1;
  channel.recordsAt.push(at);
  channel.extraSamples += count - 1;
  return end + 1;
}

function noteGroup(index: XrkIndex, at: number): number {
  const { bytes, groups } = index;
  const group = groups[bytes[at + 6] | (bytes[at + 7] << 8)];
  if (!group) return at + 1;
  group.layout ??= layoutOf(index, group);
  const end = at + 8 + group.layout.width;
  if (bytes[end] !== CLOSE_SAMPLES) return at + 1;
  group.recordsAt.push(at);
  return end + 1;
}

/** Of an expansion module's records, only one kind holds a plain sample. */
function noteExpansion({ bytes, channels }: XrkIndex, at: number): number {
  const channel = channels[(bytes[at + 3] | (bytes[at + 4] << 8)) >> 3];
  if (!channel || bytes[at + 5] !== 0x84 || bytes[at + 6] !== EXPANSION_SAMPLE) return at + 1;
  const end = at + 11 + channel.width;
  if (bytes[end] !== CLOSE_SAMPLES) return at + 1;
  channel.recordsAt.push(at);
  return end + 1;
}

function noteOther(index: XrkIndex, at: number): number {
  const { bytes } = index;
  if (bytes[at] === OPEN_TAG) return noteTagged(index, at);
  if (bytes[at] !== OPEN_SAMPLES) return at + 1;
  const kind = bytes[at + 1];
  if (kind === BURST) return noteBurst(index, at);
  if (kind === GROUP) return noteGroup(index, at);
  return kind === EXPANSION ? noteExpansion(index, at) : at + 1;
}

/** Four records in five are single samples, so those are noted here, without a call. */
function noteRecords(index: XrkIndex, from: number, to: number): number {
  const { bytes, channels } = index;
  let at = from;
  while (at < to) {
    const isSingle = bytes[at] === OPEN_SAMPLES && bytes[at + 1] === SINGLE;
    const channel = isSingle && channels[bytes[at + 6] | (bytes[at + 7] << 8)];
    if (channel && bytes[at + 8 + channel.width] === CLOSE_SAMPLES) {
      channel.recordsAt.push(at);
      at += 9 + channel.width;
    } else at = noteOther(index, at);
  }
  return at;
}

/** An XRK file is a flat run of records with no index, so this makes one. */
export async function scanXrk(bytes: Uint8Array, pause: Pause): Promise<XrkIndex> {
  const index = { bytes, view: viewOf(bytes), channels: [], groups: [], payloadsAt: new Map() };
  let at = 0;
  while (at < bytes.length) {
    at = noteRecords(index, at, Math.min(bytes.length, at + STEP_BYTES));
    await pause(at / bytes.length);
  }
  return index;
}

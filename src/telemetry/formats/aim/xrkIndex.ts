/** Where things are in an XRK file. Each `…At` is a position in its bytes. */
export interface XrkIndex {
  bytes: Uint8Array;
  view: DataView;
  /** By the file's channel number. */
  channels: (XrkChannel | undefined)[];
  groups: (XrkGroup | undefined)[];
  /** The payloads of the other tagged records, by tag. */
  payloadsAt: Map<string, number[]>;
}

export interface Payload {
  at: number;
  length: number;
}

export interface XrkChannel {
  definitionAt: number;
  /** Bytes in one sample. */
  width: number;
  recordsAt: number[];
  /** How many more samples than records there are, because a burst holds several. */
  extraSamples: number;
}

/** Channels that are sampled together, into one record. */
interface XrkGroup {
  members: number[];
  /** Worked out at the first record, when the channel table is complete. */
  layout?: GroupLayout;
  recordsAt: number[];
}

interface GroupLayout {
  width: number;
  /** Where each member's sample lies, by channel number. */
  offsets: Map<number, number>;
}

const CHANNEL_BYTES = 73;

function defineChannel({ bytes, view, channels }: XrkIndex, { at, length }: Payload): void {
  const width = bytes[at + 72];
  if (length < CHANNEL_BYTES || width === 0) return;
  const number = view.getUint16(at, true);
  const known = channels[number];
  // The table can recur and rename a channel, which keeps its samples.
  if (known?.width === width) known.definitionAt = at;
  else channels[number] = { definitionAt: at, width, recordsAt: [], extraSamples: 0 };
}

function defineGroup({ view, groups }: XrkIndex, { at, length }: Payload): void {
  const number = view.getUint16(at, true);
  if (length < 4 || groups[number]?.recordsAt.length) return;
  const count = Math.min(view.getUint16(at + 2, true), Math.floor((length - 4) / 2));
  const members = Array.from({ length: count }, (_, n) => view.getUint16(at + 4 + 2 * n, true));
  groups[number] = { members, recordsAt: [] };
}

export function addPayload(index: XrkIndex, tag: string, payload: Payload): void {
  if (tag === 'CHS') return defineChannel(index, payload);
  if (tag === 'GRP') return defineGroup(index, payload);
  const positions = index.payloadsAt.get(tag) ?? [];
  positions.push(payload.at);
  index.payloadsAt.set(tag, positions);
}

export function payloadLength({ view }: XrkIndex, payloadAt: number): number {
  return view.getUint32(payloadAt - 6, true);
}

export function payloadsOf(index: XrkIndex, tag: string): Payload[] {
  const positions = index.payloadsAt.get(tag) ?? [];
  return Array.from(positions, (at) => ({ at, length: payloadLength(index, at) }));
}

/** A member that the channel table lacks takes no bytes. */
export function layoutOf({ channels }: XrkIndex, { members }: XrkGroup): GroupLayout {
  const layout = { width: 0, offsets: new Map<number, number>() };
  for (const member of members) {
    const channel = channels[member];
    if (!channel) continue;
    layout.offsets.set(member, layout.width);
    layout.width += channel.width;
  }
  return layout;
}

/** Text that ends at a NUL. */
export function textOf({ bytes }: XrkIndex, { at, length }: Payload): string {
  return new TextDecoder()
    .decode(bytes.subarray(at, at + length))
    .split('\0')[0]
    .trim();
}

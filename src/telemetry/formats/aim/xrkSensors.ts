import { merge, sum } from 'd3-array';
import { inSlices, stageOf, type Pause } from '../../pause';
import type { RawSamples, RawSensor } from '../cleaning/liveChannels';
import { isSensor } from '../cleaning/sensorNames';
import { timelineOf } from '../cleaning/timeline';
import { checkSampleCount } from '../limits';
import { BURST, EXPANSION, GROUP } from './scanXrk';
import { textOf, type XrkChannel, type XrkIndex } from './xrkIndex';
import { valueReader, XRK_UNITS, type ValueReader } from './xrkValues';

const MAIN_SHORT_NAMES = ['RPM', 'WAT', 'EGT'];

/** A channel worth showing, and where its samples are. */
interface XrkSensor {
  number: number;
  name: string;
  unit: string;
  width: number;
  periodMs: number;
  valueAt: ValueReader;
  recordsAt: Uint32Array;
  sampleCount: number;
}

interface Samples {
  clockMs: Int32Array;
  values: Float32Array;
}

/** The positions of each channel's records, its groups' included, by channel number. */
function recordsByChannel({ channels, groups }: XrkIndex): Uint32Array[][] {
  const lists = channels.map((channel) => (channel ? [channel.recordsAt.all] : []));
  for (const group of groups) {
    if (!group?.layout) continue;
    for (const member of group.layout.offsets.keys()) lists[member].push(group.recordsAt.all);
  }
  return lists.map((ofChannel) => ofChannel.filter((list) => list.length > 0));
}

function inFileOrder(lists: Uint32Array[]): Uint32Array {
  return lists.length === 1 ? lists[0] : Uint32Array.from(merge<number>(lists)).sort();
}

/** An owner can rename a channel, but its short name still tells the engine's main sensors. */
function nameOf(index: XrkIndex, { definitionAt }: XrkChannel): string {
  const shortName = textOf(index, { at: definitionAt + 24, length: 8 });
  return MAIN_SHORT_NAMES.includes(shortName)
    ? shortName
    : textOf(index, { at: definitionAt + 32, length: 24 });
}

function sensorOf(index: XrkIndex, number: number, recordLists: Uint32Array[]): XrkSensor | null {
  const channel = index.channels[number];
  if (!channel || recordLists.length === 0) return null;
  const { definitionAt, width } = channel;
  const name = nameOf(index, channel);
  const unit = XRK_UNITS[index.bytes[definitionAt + 12] & 0x7f] ?? '';
  const valueAt = valueReader(index, index.bytes[definitionAt + 20], width);
  if (!valueAt || !isSensor(name, unit)) return null;

  const periodMs = index.view.getUint32(definitionAt + 64, true) / 1000;
  const recordsAt = inFileOrder(recordLists);
  const sampleCount = recordsAt.length + channel.extraSamples;
  return { number, name, unit, width, periodMs, valueAt, recordsAt, sampleCount };
}

export function xrkSensors(index: XrkIndex): XrkSensor[] {
  const sensors = recordsByChannel(index).flatMap(
    (lists, number) => sensorOf(index, number, lists) ?? [],
  );
  checkSampleCount(sum(sensors, (sensor) => sensor.sampleCount));
  return sensors;
}

export function recordClockMs({ bytes, view }: XrkIndex, at: number): number {
  return view.getInt32(at + (bytes[at + 1] === EXPANSION ? 7 : 2), true);
}

/** Where a record's first sample of a channel lies. */
function samplesAt({ bytes, view, groups }: XrkIndex, at: number, channel: number): number {
  const kind = bytes[at + 1];
  if (kind === BURST) return at + 10;
  if (kind === EXPANSION) return at + 11;
  if (kind !== GROUP) return at + 8;
  return at + 8 + (groups[view.getUint16(at + 6, true)]?.layout?.offsets.get(channel) ?? 0);
}

/** Reads one record into `samples` from row `from` on, and returns the next free row. */
function readRecord(
  index: XrkIndex,
  at: number,
  sensor: XrkSensor,
  samples: Samples,
  from: number,
): number {
  const { width, periodMs, valueAt } = sensor;
  const { clockMs, values } = samples;
  const to = from + (index.bytes[at + 1] === BURST ? index.view.getUint16(at + 8, true) : 1);
  let sampleMs = recordClockMs(index, at);
  let sampleAt = samplesAt(index, at, sensor.number);
  for (let row = from; row < to; row++) {
    clockMs[row] = sampleMs;
    values[row] = valueAt(sampleAt);
    sampleMs += periodMs;
    sampleAt += width;
  }
  return to;
}

async function readSamples(
  index: XrkIndex,
  sensor: XrkSensor,
  zeroMs: number,
  pause: Pause,
): Promise<RawSamples> {
  const { recordsAt, sampleCount } = sensor;
  const samples = { clockMs: new Int32Array(sampleCount), values: new Float32Array(sampleCount) };
  let record = 0;
  let filled = 0;
  await inSlices(sampleCount, stageOf(pause, 0, 0.7), (_, to) => {
    while (filled < to) filled = readRecord(index, recordsAt[record++], sensor, samples, filled);
  });
  const timeline = await timelineOf(samples.clockMs, stageOf(pause, 0.7, 1), zeroMs);
  return { timeline, values: samples.values };
}

export function toRawSensor(index: XrkIndex, sensor: XrkSensor, zeroMs: number): RawSensor {
  const { name, unit } = sensor;
  return { name, unit, read: (pause) => readSamples(index, sensor, zeroMs, pause) };
}

import { merge, sum } from 'd3-array';
import { inSlices, stageOf, type Pause } from '../../pause';
import type { RawSamples, RawSensor } from '../cleaning/liveChannels';
import { isSensor } from '../cleaning/sensorNames';
import { timelineOf } from '../cleaning/timeline';
import { checkSampleCount } from '../limits';
import { BURST, EXPANSION, GROUP, SINGLE } from './scanXrk';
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
  recordsAt: number[];
  sampleCount: number;
}

interface Samples {
  clockMs: Int32Array;
  values: Float32Array;
  /** How many rows are filled so far, and from how many records. */
  rowCount: number;
  recordCount: number;
}

/** The positions of each channel's records, its groups' included, by channel number. */
function recordsByChannel({ channels, groups }: XrkIndex): number[][][] {
  const lists = channels.map((channel) => (channel ? [channel.recordsAt] : []));
  for (const group of groups) {
    if (!group?.layout) continue;
    for (const member of group.layout.offsets.keys()) lists[member].push(group.recordsAt);
  }
  return lists.map((ofChannel) => ofChannel.filter((list) => list.length > 0));
}

function inFileOrder(lists: number[][]): number[] {
  return lists.length === 1 ? lists[0] : merge<number>(lists).sort((a, b) => a - b);
}

/** An owner can rename a channel, but its short name still tells the engine's main sensors. */
function nameOf(index: XrkIndex, { definitionAt }: XrkChannel): string {
  const shortName = textOf(index, { at: definitionAt + 24, length: 8 });
  return MAIN_SHORT_NAMES.includes(shortName)
    ? shortName
    : textOf(index, { at: definitionAt + 32, length: 24 });
}

function sensorOf(index: XrkIndex, number: number, recordLists: number[][]): XrkSensor | null {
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

/** Reads whole records until `samples` has at least `wantedCount` rows. */
function readRecords(
  index: XrkIndex,
  sensor: XrkSensor,
  samples: Samples,
  wantedCount: number,
): void {
  const { bytes, view } = index;
  const { width, periodMs, valueAt, recordsAt } = sensor;
  const { clockMs, values } = samples;
  let { rowCount: row, recordCount: record } = samples;
  while (row < wantedCount) {
    const at = recordsAt[record++];
    const kind = bytes[at + 1];
    // Most records are single samples, so those are read without further calls.
    if (kind === SINGLE) {
      clockMs[row] = view.getInt32(at + 2, true);
      values[row++] = valueAt(at + 8);
      continue;
    }
    const endRow = row + (kind === BURST ? view.getUint16(at + 8, true) : 1);
    let sampleMs = recordClockMs(index, at);
    let sampleAt = samplesAt(index, at, sensor.number);
    for (; row < endRow; row++) {
      clockMs[row] = sampleMs;
      values[row] = valueAt(sampleAt);
      sampleMs += periodMs;
      sampleAt += width;
    }
  }
  samples.rowCount = row;
  samples.recordCount = record;
}

async function readSamples(
  index: XrkIndex,
  sensor: XrkSensor,
  zeroMs: number,
  pause: Pause,
): Promise<RawSamples> {
  const { sampleCount } = sensor;
  const samples = {
    clockMs: new Int32Array(sampleCount),
    values: new Float32Array(sampleCount),
    rowCount: 0,
    recordCount: 0,
  };
  await inSlices(sampleCount, stageOf(pause, 0, 0.7), (_, to) =>
    readRecords(index, sensor, samples, to),
  );
  const timeline = await timelineOf(samples.clockMs, stageOf(pause, 0.7, 1), zeroMs);
  return { timeline, values: samples.values };
}

export function toRawSensor(index: XrkIndex, sensor: XrkSensor, zeroMs: number): RawSensor {
  const { name, unit } = sensor;
  return { name, unit, read: (pause) => readSamples(index, sensor, zeroMs, pause) };
}

import { CHANNELS } from '../../channels';
import { inSlices, stageOf, type Pause } from '../../pause';
import type { RecordedChannel } from '../../recording';
import { convertInPlace } from '../arrays';
import { customSensor, knownSensor } from './sensorNames';
import type { Timeline } from './timeline';
import { conversionFrom, type Conversion } from './units';

/** An empty cell, and the infinities that stand for "no sensor". */
const NO_VALUES = [NaN, Infinity, -Infinity];

export interface RawSamples {
  timeline: Timeline;
  values: Float32Array | Float64Array;
}

/** A channel as the file has it. It is read on demand, so that only one is in memory twice. */
export interface RawSensor {
  name: string;
  unit: string;
  read: (pause: Pause) => RawSamples | Promise<RawSamples>;
}

type Samples = Pick<RecordedChannel, 'timeMs' | 'values'>;

function copyRows(
  { timeline, values }: RawSamples,
  kept: Float32Array,
  from: number,
  to: number,
): void {
  const { rows } = timeline;
  // Few rows are left out, so most slices are copied whole, which is many times faster.
  const isUnbroken = rows[to - 1] - rows[from] === to - 1 - from && rows[to - 1] < values.length;
  if (isUnbroken) kept.set(values.subarray(rows[from], rows[to - 1] + 1), from);
  else for (let n = from; n < to; n++) kept[n] = values[rows[n]];
}

async function valuesOnTimeline(raw: RawSamples, pause: Pause): Promise<Float32Array> {
  const kept = new Float32Array(raw.timeline.rows.length);
  await inSlices(kept.length, pause, (from, to) => copyRows(raw, kept, from, to));
  return kept;
}

async function withoutMissing({ timeMs, values }: Samples, pause: Pause): Promise<Samples> {
  const keptTimesMs = new Float64Array(timeMs.length);
  let kept = 0;
  await inSlices(timeMs.length, pause, (from, to) => {
    for (let n = from; n < to; n++) {
      if (!Number.isFinite(values[n])) continue;
      keptTimesMs[kept] = timeMs[n];
      values[kept++] = values[n];
    }
  });
  return { timeMs: keptTimesMs.slice(0, kept), values: values.slice(0, kept) };
}

async function finiteSamples(
  raw: RawSamples,
  { scale, offset }: Conversion,
  pause: Pause,
): Promise<Samples> {
  const values = await valuesOnTimeline(raw, stageOf(pause, 0, 0.2));
  if (scale !== 1) {
    await convertInPlace(values, stageOf(pause, 0.2, 0.6), (value) => value * scale + offset);
  }
  const samples = { timeMs: raw.timeline.timeMs, values };
  const lacksSome = NO_VALUES.some((noValue) => values.includes(noValue));
  return lacksSome ? withoutMissing(samples, stageOf(pause, 0.6, 1)) : samples;
}

async function everChanges(values: Float32Array, pause: Pause): Promise<boolean> {
  let changes = false;
  await inSlices(values.length, pause, (from, to) => {
    for (let n = from; n < to && !changes; n++) changes = values[n] !== values[0];
  });
  return changes;
}

async function liveChannel(
  { name, unit, read }: RawSensor,
  takenKeys: string[],
  pause: Pause,
): Promise<RecordedChannel | null> {
  const conversion = conversionFrom(unit);
  const info = [knownSensor(name, conversion.unit), customSensor(name, conversion.unit)].find(
    (candidate) => candidate && !takenKeys.includes(candidate.key),
  );
  if (!info) return null;

  const raw = await read(stageOf(pause, 0, 0.6));
  const samples = await finiteSamples(raw, conversion, stageOf(pause, 0.6, 0.9));
  // Water can hold one temperature for a whole run, but an unplugged sensor reads 0 or less.
  const holdsSteady = info.key in CHANNELS && samples.values[0] > 0;
  const isLive = holdsSteady || (await everChanges(samples.values, stageOf(pause, 0.9, 1)));
  return isLive ? { ...info, ...samples } : null;
}

/** Leaves out dead sensors. Of two live ones of a kind, the first gets the app's key. */
export async function liveChannels(sensors: RawSensor[], pause: Pause): Promise<RecordedChannel[]> {
  const channels: RecordedChannel[] = [];
  for (const [n, sensor] of sensors.entries()) {
    const takenKeys = channels.map(({ key }) => key);
    const stage = stageOf(pause, n / sensors.length, (n + 1) / sensors.length);
    const channel = await liveChannel(sensor, takenKeys, stage);
    if (channel) channels.push(channel);
  }
  return channels;
}

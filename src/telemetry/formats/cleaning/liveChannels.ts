import { CHANNELS } from '../../channels';
import { inSlices, stageOf, type Pause } from '../../pause';
import type { RecordedChannel } from '../../recording';
import { customSensor, knownSensor } from './sensorNames';
import type { Timeline } from './timeline';
import { conversionFrom, type Conversion } from './units';

/** No sensor reads this much. It also rules out the infinities that stand for "no sensor". */
const LARGEST_VALUE = 1e9;
const SMALLEST_VALUE = -LARGEST_VALUE;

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

/** Converts some of the timeline's rows into `values`, and returns how many had none. */
function convertRows(
  raw: RawSamples,
  { scale, offset }: Conversion,
  values: Float32Array,
  from: number,
  to: number,
): number {
  const {
    timeline: { rows },
    values: rawValues,
  } = raw;
  let missing = 0;
  for (let n = from; n < to; n++) {
    const value = rawValues[rows[n]];
    if (value < LARGEST_VALUE && value > SMALLEST_VALUE) values[n] = value * scale + offset;
    else {
      values[n] = NaN;
      missing++;
    }
  }
  return missing;
}

async function withoutMissing({ timeMs, values }: Samples, pause: Pause): Promise<Samples> {
  const keptTimesMs = new Float64Array(timeMs.length);
  let kept = 0;
  await inSlices(timeMs.length, pause, (from, to) => {
    for (let n = from; n < to; n++) {
      if (Number.isNaN(values[n])) continue;
      keptTimesMs[kept] = timeMs[n];
      values[kept++] = values[n];
    }
  });
  return { timeMs: keptTimesMs.slice(0, kept), values: values.slice(0, kept) };
}

async function finiteSamples(
  raw: RawSamples,
  conversion: Conversion,
  pause: Pause,
): Promise<Samples> {
  const { timeMs } = raw.timeline;
  const values = new Float32Array(timeMs.length);
  let missing = 0;
  await inSlices(timeMs.length, stageOf(pause, 0, 0.5), (from, to) => {
    missing += convertRows(raw, conversion, values, from, to);
  });
  return missing === 0
    ? { timeMs, values }
    : withoutMissing({ timeMs, values }, stageOf(pause, 0.5, 1));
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

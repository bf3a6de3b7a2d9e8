import { ascending, sum } from 'd3-array';
import { inSlices, stageOf, type Pause } from '../../pause';
import type { RawSamples, RawSensor } from '../cleaning/liveChannels';
import { isSensor } from '../cleaning/sensorNames';
import { timelineOf } from '../cleaning/timeline';
import { checkSampleCount } from '../limits';
import { BURST, EXPANSION, GROUP } from './scanXrk';
import { textOf, widthOfMembers, type XrkChannel, type XrkIndex } from './xrkIndex';
import { valueReader, XRK_UNITS, type ValueReader } from './xrkValues';

/** A channel worth showing, and where its samples are. */
export interface XrkSensor {
  name: string;
  unit: string;
  width: number;
  periodMs: number;
  valueAt: ValueReader;
  recordsAt: number[];
  sampleCount: number;
  /** Where its sample lies among a group's, by group number. */
  offsetInGroup: number[];
}

function sensorOf(index: XrkIndex, channel: XrkChannel, number: number): XrkSensor | null {
  const { definitionAt, width } = channel;
  const name = textOf(index, { at: definitionAt + 32, length: 24 });
  const unit = XRK_UNITS[index.bytes[definitionAt + 12] & 0x7f] ?? '';
  const valueAt = valueReader(index, index.bytes[definitionAt + 20], width);
  if (!valueAt || !isSensor(name, unit)) return null;

  let { recordsAt } = channel;
  const offsetInGroup: number[] = [];
  index.groups.forEach((group, groupNumber) => {
    if (!group?.recordsAt.length || !group.members.includes(number)) return;
    const before = group.members.slice(0, group.members.indexOf(number));
    offsetInGroup[groupNumber] = widthOfMembers(index, before);
    recordsAt =
      recordsAt.length > 0 ? recordsAt.concat(group.recordsAt).sort(ascending) : group.recordsAt;
  });
  if (recordsAt.length === 0) return null;

  const periodMs = index.view.getUint32(definitionAt + 64, true) / 1000;
  const sampleCount = recordsAt.length + channel.extraSamples;
  return { name, unit, width, periodMs, valueAt, recordsAt, sampleCount, offsetInGroup };
}

export function xrkSensors(index: XrkIndex): XrkSensor[] {
  const sensors = index.channels.flatMap(
    (channel, number) => (channel && sensorOf(index, channel, number)) ?? [],
  );
  checkSampleCount(sum(sensors, (sensor) => sensor.sampleCount));
  return sensors;
}

export function recordClockMs({ bytes, view }: XrkIndex, at: number): number {
  return view.getInt32(at + (bytes[at + 1] === EXPANSION ? 7 : 2), true);
}

async function readSamples(
  index: XrkIndex,
  { width, periodMs, valueAt, recordsAt, sampleCount, offsetInGroup }: XrkSensor,
  zeroMs: number,
  pause: Pause,
): Promise<RawSamples> {
  const { bytes, view } = index;
  const clockMs = new Float64Array(sampleCount);
  const values = new Float32Array(sampleCount);
  let record = 0;
  let filled = 0;

  await inSlices(sampleCount, stageOf(pause, 0, 0.7), (_, to) => {
    while (filled < to) {
      const at = recordsAt[record++];
      const kind = bytes[at + 1];
      const firstMs = recordClockMs(index, at);
      const count = kind === BURST ? view.getUint16(at + 8, true) : 1;
      let firstAt = at + 8;
      if (kind === BURST) firstAt += 2;
      else if (kind === EXPANSION) firstAt += 3;
      else if (kind === GROUP) firstAt += offsetInGroup[view.getUint16(at + 6, true)];

      for (let n = 0; n < count; n++) {
        clockMs[filled] = firstMs + n * periodMs;
        values[filled++] = valueAt(firstAt + n * width);
      }
    }
  });
  return { timeline: await timelineOf(clockMs, stageOf(pause, 0.7, 1), zeroMs), values };
}

export function toRawSensor(index: XrkIndex, sensor: XrkSensor, zeroMs: number): RawSensor {
  const { name, unit } = sensor;
  return { name, unit, read: (pause) => readSamples(index, sensor, zeroMs, pause) };
}

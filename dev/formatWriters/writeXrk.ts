import { pairs, range, sort } from 'd3-array';
import { format } from 'date-fns/format';
import { TRACK_UNITS_PER_DEGREE } from '../../src/telemetry/formats/aim/readXrk';
import type { RecordedChannel, Recording } from '../../src/telemetry/recording';
import { rowsOf, startOf } from './rows';
import {
  burstRecord,
  channelRecord,
  f32,
  gpsRecord,
  i32,
  lapRecord,
  singleRecord,
  taggedRecord,
} from './xrkRecords';

/** A logger's clock counts from when it was switched on, which is some time before the run. */
const CLOCK_AT_START_MS = 90_000;
const BURST_SAMPLES = 10;

interface TimedRecord {
  timeMs: number;
  bytes: Uint8Array;
}

/** AiM stores voltages in millivolts. */
function inLoggerUnit(channel: RecordedChannel): RecordedChannel {
  if (channel.unit !== 'V') return channel;
  return { ...channel, unit: 'mV', values: channel.values.map((volts) => volts * 1000) };
}

const periodOf = ({ timeMs }: RecordedChannel): number => timeMs[1] - timeMs[0] || 0;

/** Like a MyChron, this writes its motion sensors in bursts and the others sample by sample. */
function sampleRecords(channel: RecordedChannel, number: number): TimedRecord[] {
  const { timeMs, values, unit } = channel;
  const inBursts =
    ['g', '°/s'].includes(unit) && pairs(timeMs).every(([a, b]) => b - a === periodOf(channel));
  return range(0, values.length, inBursts ? BURST_SAMPLES : 1).map((n) => {
    const clockMs = CLOCK_AT_START_MS + timeMs[n];
    const bytes = inBursts
      ? burstRecord(clockMs, number, [...values.subarray(n, n + BURST_SAMPLES)])
      : singleRecord(clockMs, number, f32(values[n]));
    return { timeMs: timeMs[n], bytes };
  });
}

function gpsRecords(recording: Recording): TimedRecord[] {
  if (!recording.gps) return [];
  const startedAtMs = startOf(recording).getTime();
  return rowsOf(recording).map((row) => ({
    timeMs: row.timeMs,
    bytes: gpsRecord(CLOCK_AT_START_MS + row.timeMs, startedAtMs + row.timeMs, row),
  }));
}

function lapRecords({ loggerLaps }: Recording): TimedRecord[] {
  return loggerLaps.map((lap, n) => ({
    timeMs: lap.startMs + lap.timeMs,
    bytes: lapRecord(n + 1, { ...lap, startMs: CLOCK_AT_START_MS + lap.startMs }),
  }));
}

function sessionRecords({ startedAt, storedLine }: Recording): Uint8Array[] {
  const track = Buffer.alloc(96);
  if (storedLine) {
    track.set(
      i32(storedLine.lat * TRACK_UNITS_PER_DEGREE, storedLine.lon * TRACK_UNITS_PER_DEGREE),
      36,
    );
  }
  if (!startedAt) return [taggedRecord('TRK', track)];
  return [
    taggedRecord('TRK', track),
    taggedRecord('TMD', Buffer.from(`${format(startedAt, 'MM/dd/yyyy')}\0`)),
    taggedRecord('TMT', Buffer.from(`${format(startedAt, 'HH:mm:ss')}\0`)),
  ];
}

export function writeXrk(recording: Recording): Uint8Array {
  const channels = recording.channels.map(inLoggerUnit);
  const table = channels.map((channel, number) =>
    channelRecord({ ...channel, number, periodMs: periodOf(channel) }),
  );
  const records = [
    ...channels.flatMap(sampleRecords),
    ...gpsRecords(recording),
    ...lapRecords(recording),
  ];
  return new Uint8Array(
    Buffer.concat([
      taggedRecord('CNF', Buffer.concat(table)),
      ...sessionRecords(recording),
      ...sort(records, (record) => record.timeMs).map((record) => record.bytes),
    ]),
  );
}

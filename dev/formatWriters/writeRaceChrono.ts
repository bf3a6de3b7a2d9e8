import { strToU8, zipSync, type Zippable } from 'fflate';
import { RCZ_UNITS_PER_DEGREE } from '../../src/telemetry/formats/raceChrono/rczArrays';
import type { Recording } from '../../src/telemetry/recording';
import { crossingsMs, rowsOf, startOf, textFile, valueIn } from './rows';

const KMH_PER_M_S = 3.6;

function csvRows(recording: Recording): (string | number)[][] {
  const startedAtMs = startOf(recording).getTime();
  return rowsOf(recording, crossingsMs(recording)).map((row) => [
    (startedAtMs + row.timeMs) / 1000,
    row.lapNumber || '',
    Math.round(row.speedKmh / KMH_PER_M_S),
    (row.speedKmh / KMH_PER_M_S).toFixed(4),
    row.lat.toFixed(7),
    row.lon.toFixed(7),
    row.courseDeg.toFixed(2),
    Math.round(valueIn(row, recording, 'rpm')),
  ]);
}

/** Like a real export, it has a second, coarser speed that isn't from GPS. */
export function writeRaceChronoCsv(recording: Recording, version: 2 | 3 = 3): Uint8Array {
  const header =
    version === 2
      ? [
          'Time (s),Lap #,Speed (m/s) *obd,Speed (m/s),Latitude (deg),Longitude (deg),Bearing (deg),RPM (rpm) *obd',
        ]
      : [
          'timestamp,lap_number,speed,speed,latitude,longitude,bearing,rpm',
          'unix time,,m/s,m/s,deg,deg,deg,rpm',
          ',,200: obd,100: gps,100: gps,100: gps,100: gps,200: obd',
        ];
  return textFile([
    ['Created using RaceChrono'],
    ['Format', version],
    [],
    ...header.map((line) => [line]),
    ...csvRows(recording),
  ]);
}

const int32s = (values: number[]): Uint8Array =>
  new Uint8Array(Int32Array.from(values, Math.round).buffer);

function unixTimes(timeMs: ArrayLike<number>, startedAtMs: number): Uint8Array {
  const times = Array.from(timeMs, (ms) => BigInt(Math.round(startedAtMs + ms)));
  return new Uint8Array(BigInt64Array.from(times).buffer);
}

function rpmMembers({ channels }: Recording, startedAtMs: number): Zippable {
  const rpm = channels.find(({ key }) => key === 'rpm');
  if (!rpm) return {};
  return {
    channel_5_200_10024_1_1: unixTimes(rpm.timeMs, startedAtMs),
    channel2_5_200_10024_10024_3: new Uint8Array(Float64Array.from(rpm.values).buffer),
  };
}

export function writeRcz(recording: Recording): Uint8Array {
  const startedAtMs = startOf(recording).getTime();
  const rows = rowsOf(recording);
  const laps = recording.loggerLaps
    .filter(({ kind }) => kind !== 'out')
    .map(({ kind, startMs, timeMs }, n) => ({
      number: n + 1,
      startTimestamp: startedAtMs + startMs,
      finishTimestamp: kind === 'full' ? startedAtMs + startMs + timeMs : undefined,
    }));
  return zipSync({
    'session.json': strToU8(JSON.stringify({ laps })),
    'sessionfragment.json': strToU8(JSON.stringify({ primaryGpsDeviceIndex: 100 })),
    channel_1_100_0_1_1: unixTimes(
      rows.map((row) => row.timeMs),
      startedAtMs,
    ),
    channel_1_100_0_3_1: int32s(
      rows.flatMap(({ lat, lon }) => [lat * RCZ_UNITS_PER_DEGREE, lon * RCZ_UNITS_PER_DEGREE]),
    ),
    channel_1_100_0_4_0: int32s(rows.map((row) => (1000 * row.speedKmh) / KMH_PER_M_S)),
    channel_1_100_0_6_0: int32s(rows.map((row) => 1000 * row.courseDeg)),
    ...rpmMembers(recording, startedAtMs),
  });
}

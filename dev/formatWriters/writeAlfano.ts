import { range } from 'd3-array';
import { format } from 'date-fns/format';
import { zipSync } from 'fflate';
import { FIX_MS } from '../../src/telemetry/formats/alfano/alfanoLog';
import type { LapSpan, Recording } from '../../src/telemetry/recording';
import { rowsAt, startOf, textFile, valueIn } from './rows';

const SERIAL = 1001;

function rowTimesMs({ startMs, timeMs }: LapSpan): number[] {
  return range(startMs, startMs + timeMs, FIX_MS);
}

/** Its first and last rows lie on the line. */
function lapFile(recording: Recording, lap: LapSpan): Uint8Array {
  const rows = rowsAt(recording, [...rowTimesMs(lap), lap.startMs + lap.timeMs]);
  return textFile([
    ['Partiel', 'RPM', 'Speed GPS', 'T1', 'Orientation', 'Lat.', 'Lon.'],
    ...rows.map((row) =>
      [
        1,
        valueIn(row, recording, 'rpm'),
        row.speedKmh * 10,
        valueIn(row, recording, 'water') * 10,
        row.courseDeg * 100,
        row.lat * 1e6,
        row.lon * 1e6,
      ].map(Math.round),
    ),
  ]);
}

/** An Alfano keeps no out-lap. */
export function writeAlfanoZip(recording: Recording): Uint8Array {
  const { loggerLaps, storedLine } = recording;
  const start = startOf(recording);
  const name = `SN${SERIAL}_${format(start, "ddMMyy_HH'H'mm")}_Driver`;
  const laps = loggerLaps.filter((lap) => lap.kind !== 'out');
  const fullLaps = laps.filter((lap) => lap.kind === 'full');
  return zipSync({
    ...Object.fromEntries(
      laps
        .map((lap, n) => [`LAP_${n + 1}_ALFANO6_LAP_${name}.csv`, lapFile(recording, lap)])
        .reverse(),
    ),
    [`${name}.csv`]: textFile([
      [format(start, 'dd-MM-yyyy'), format(start, 'HH:mm'), fullLaps.length, SERIAL],
      ['lap', 'time lap', 'time partiel 1'],
      ...fullLaps.map(({ timeMs }, n) => [n + 1, timeMs, timeMs]),
    ]),
    'projection_orthogonale2023.csv': textFile(
      [
        ['Latitude reference', storedLine?.lat ?? 0],
        ['longitude reference', storedLine?.lon ?? 0],
        ['orientation reference', storedLine?.heading ?? ''],
      ],
      ';',
    ),
  });
}

/** The Excel export, which has the full laps only. */
export function writeAlfanoCsv(recording: Recording): Uint8Array {
  const names = [
    'Lap',
    'Time Lap',
    'Time',
    'RPM',
    'Speed GPS',
    'T1',
    'Orientation',
    'Lat.',
    'Lon.',
  ];
  const lapRows = (lap: LapSpan, n: number): (string | number)[][] => [
    ...rowsAt(recording, rowTimesMs(lap)).map((row, index) => [
      ...(index === 0 ? [n + 1, lap.timeMs / 1000] : ['', '']),
      (index * FIX_MS) / 1000,
      Math.round(valueIn(row, recording, 'rpm')),
      row.speedKmh.toFixed(1),
      valueIn(row, recording, 'water').toFixed(1),
      Math.round(row.courseDeg * 100),
      row.lat.toFixed(6),
      row.lon.toFixed(6),
    ]),
    names.map(() => ''),
  ];
  const fullLaps = recording.loggerLaps.filter((lap) => lap.kind === 'full');
  return textFile([names, ...fullLaps.flatMap(lapRows)], ';');
}

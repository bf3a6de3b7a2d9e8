import type { Recording } from '../../src/telemetry/recording';
import { rowsOf, startOf, textFile } from './rows';

/** An export with the optional rows above the names, which list the lap times. */
export function writeRaceBoxCsv(recording: Recording): Uint8Array {
  const start = startOf(recording);
  const fullLaps = recording.loggerLaps.filter((lap) => lap.kind === 'full');
  return textFile([
    ['Format', 'RaceBox CSV'],
    ['Date UTC', start.toISOString()],
    ...fullLaps.map(({ timeMs }, n) => [`Lap ${n + 1}`, (timeMs / 1000).toFixed(3), 'sectors']),
    [],
    ['Record', 'Time', 'Latitude', 'Longitude', 'Speed', 'Lap'],
    ...rowsOf(recording).map((row, n) => [
      n + 1,
      new Date(start.getTime() + row.timeMs).toISOString(),
      row.lat.toFixed(7),
      row.lon.toFixed(7),
      row.speedKmh.toFixed(2),
      row.lapNumber,
    ]),
  ]);
}

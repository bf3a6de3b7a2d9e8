import { range } from 'd3-array';
import { format } from 'date-fns/format';
import type { Recording } from '../../src/telemetry/recording';
import { rowsAt, textFile } from './rows';

const ROW_MS = 50;

/** A Race Studio 3 export: every cell quoted, and every channel resampled to 20 Hz. */
export function writeAimCsv(recording: Recording): Uint8Array {
  const { startedAt, durationMs, channels, loggerLaps } = recording;
  const markersMs = loggerLaps.map((lap) => lap.startMs + lap.timeMs);
  if (loggerLaps.at(-1)?.kind !== 'in') markersMs.push(durationMs);

  const rows = [
    ['Format', 'AiM CSV File'],
    ['Session', 'Practice'],
    ['Date', startedAt ? format(startedAt, 'EEEE, MMMM d, yyyy') : ''],
    ['Time', startedAt ? format(startedAt, 'h:mm a') : ''],
    ['Sample Rate', 1000 / ROW_MS],
    ['Duration', durationMs / 1000],
    ['Segment', 'Session'],
    ['Beacon Markers', ...markersMs.map((markerMs) => markerMs / 1000)],
    [],
    ['Time', 'GPS Speed', 'GPS Latitude', 'GPS Longitude', ...channels.map(({ name }) => name)],
    ['s', 'km/h', 'deg', 'deg', ...channels.map(({ unit }) => unit)],
    [],
    ...rowsAt(recording, range(0, durationMs, ROW_MS)).map((row) => [
      (row.timeMs / 1000).toFixed(3),
      row.speedKmh.toFixed(4),
      row.lat.toFixed(8),
      row.lon.toFixed(8),
      ...row.values.map((value) => value.toFixed(4)),
    ]),
  ];
  return textFile(rows.map((cells) => cells.map((cell) => `"${cell}"`)));
}

import type { Recording } from '../../src/telemetry/recording';
import { crossingsMs, rowsOf, textFile } from './rows';

export function writePlainCsv(recording: Recording): Uint8Array {
  const { startedAt, channels } = recording;
  const sensorHeadings = channels.map(({ name, unit }) => (unit ? `${name} (${unit})` : name));
  return textFile([
    ...(startedAt ? [['Started', startedAt.toISOString()]] : []),
    ['Time (s)', 'Lap', 'Latitude (deg)', 'Longitude (deg)', 'Speed (km/h)', ...sensorHeadings],
    ...rowsOf(recording, crossingsMs(recording)).map((row) => [
      (row.timeMs / 1000).toFixed(3),
      row.lapNumber,
      row.lat.toFixed(7),
      row.lon.toFixed(7),
      row.speedKmh.toFixed(2),
      ...row.values.map((value) => value.toFixed(2)),
    ]),
  ]);
}

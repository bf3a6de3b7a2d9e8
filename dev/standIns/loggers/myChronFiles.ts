import { deflateSync } from 'node:zlib';
import { format } from 'date-fns/format';
import type { StandInFile } from './standInLogger';

/** The AiM recordings among `files`, as a MyChron holds them: packed, and named by a counter. */
export function asMyChronFiles(files: StandInFile[]): StandInFile[] {
  return files
    .filter(({ name }) => /\.(xrk|xrz|hrz)$/i.test(name))
    .map((file, index) => ({
      ...file,
      name: `a_${String(index + 1).padStart(4, '0')}.xrz`,
      bytes: /\.xrk$/i.test(file.name) ? deflateSync(file.bytes) : file.bytes,
    }));
}

export function recordingList(files: StandInFile[]): Uint8Array {
  const rows = files.map(({ name, bytes, date, position = { lat: 0, lon: 0 } }) => [
    name,
    bytes.length,
    format(date, 'dd/MM/yyyy'),
    format(date, 'HH:mm:ss'),
    Math.round(position.lat * 1e7),
    Math.round(position.lon * 1e7),
  ]);
  const header = ['name', 'size', 'date', 'hour', 'track_lat', 'track_lon'];
  return Buffer.from([header, ...rows].map((row) => `${row.join(',')},\r\n`).join(''), 'latin1');
}

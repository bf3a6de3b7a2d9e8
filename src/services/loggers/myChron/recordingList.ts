import Papa from 'papaparse';
import { z } from 'zod';
import type { Position } from '../../../../domain/records/circuit';
import type { LoggerFile } from '../loggerClient';
import { unreadableAnswer } from '../loggerFailures';

type Row = Partial<Record<string, string>>;

const RECORDING_NAME = /\.[xh]rz$/i;
const UNITS_PER_DEGREE = 1e7;

/** For a run recorded before the logger's clock was set, which still has to be listed. */
const UNKNOWN_DATE = '2000-01-01T00:00:00';

const localTimeSchema = z.iso.datetime({ local: true }).catch(UNKNOWN_DATE);

export function parseRecordingList(csv: string): LoggerFile[] {
  // The logger quotes nothing. Fast mode keeps a quote in a driver's name from opening a field.
  const { data: rows } = Papa.parse<Row>(csv, {
    header: true,
    delimiter: ',',
    fastMode: true,
    skipEmptyLines: true,
  });
  return rows.flatMap((row) => {
    if (row.name === undefined) throw unreadableAnswer('“name” is missing');
    if (!RECORDING_NAME.test(row.name) || !/^\d+$/.test(row.size ?? '')) return [];
    return { name: row.name, size: Number(row.size), date: dateOf(row), position: positionOf(row) };
  });
}

/** Left without a zone, so that every phone gets the same text for the same run. */
function dateOf({ date = '', hour = '' }: Row): string {
  const [day, month, year] = date.split('/');
  return localTimeSchema.parse(`${year}-${month}-${day}T${hour.padStart(8, '0')}`);
}

function positionOf(row: Row): Position | null {
  const lat = Number(row.track_lat) / UNITS_PER_DEGREE;
  const lon = Number(row.track_lon) / UNITS_PER_DEGREE;
  // A comma in the driver's or the track's name moves every later column.
  const areColumnsInPlace = !('__parsed_extra' in row);
  const isOnEarth = Math.abs(lat) <= 90 && Math.abs(lon) <= 180 && (lat !== 0 || lon !== 0);
  return areColumnsInPlace && isOnEarth ? { lat, lon } : null;
}

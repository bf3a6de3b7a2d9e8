import { extent, sort } from 'd3-array';
import { format } from 'date-fns/format';
import type { SpeedUnit } from '../../../domain/records/personal';
import type { Lap, Note } from '../../../domain/records/session';
import { SPEED_UNIT_NAMES, speedIn } from '../../helpers/units';
import type { Pause } from '../../telemetry/pause';
import type { SessionDetail } from '../sessionDetail/sessionDetail';
import { encodeCsv, type Cell } from './csv';
import type { ExportedLap } from './exportedLaps';

const LAP_TYPES: Record<Lap['kind'], string> = { out: 'Out-lap', full: 'Full lap', in: 'In-lap' };

interface LapTable {
  detail: SessionDetail;
  laps: ExportedLap[];
  notes: readonly Note[];
  speedUnit: SpeedUnit;
}

function notesOn(notes: readonly Note[], lapId: string | null): string {
  return sort(notes, ({ createdAt }) => createdAt)
    .filter((note) => note.lapId === lapId)
    .map(({ text }) => text)
    .join(' | ');
}

/** By heading. Each row names its session, so that several tables can be pasted into one. */
function cellsOf(
  { lap, deltaMs, isBest, isValid, samples }: ExportedLap,
  { detail, notes, speedUnit }: LapTable,
): Record<string, Cell> {
  const unitName = SPEED_UNIT_NAMES[speedUnit];
  const [lowestSpeed, topSpeed] = extent(samples?.speedKmh ?? []).map((speedKmh) =>
    speedKmh === undefined ? null : Number(speedIn(speedUnit, speedKmh).toFixed(1)),
  );
  const gapMs = isBest ? 0 : deltaMs;
  return {
    Lap: lap.number,
    Type: LAP_TYPES[lap.kind],
    'Lap time (s)': lap.timeMs / 1000,
    'Gap to best (s)': gapMs === null ? null : gapMs / 1000,
    Valid: isValid ? 'Yes' : 'No',
    [`Top speed (${unitName})`]: topSpeed,
    [`Lowest speed (${unitName})`]: lowestSpeed,
    Driver: detail.driver?.name ?? null,
    Kart: detail.kart?.name ?? null,
    Circuit: detail.circuitName,
    'Session start': format(detail.session.startedAt, 'yyyy-MM-dd HH:mm'),
    'Lap notes': notesOn(notes, lap.id),
    'Session notes': notesOn(notes, null),
  };
}

export async function lapTableCsv(table: LapTable, pause: Pause): Promise<Uint8Array> {
  const rows: Record<string, Cell>[] = [];
  for (const lap of table.laps) {
    rows.push(cellsOf(lap, table));
    await pause(rows.length / table.laps.length);
  }
  return encodeCsv([Object.keys(rows.at(0) ?? {}), ...rows.map((row) => Object.values(row))]);
}

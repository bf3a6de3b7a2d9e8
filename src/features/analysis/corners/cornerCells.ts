import type { SpeedUnit } from '../../../../domain/records/personal';
import { formatDelta, formatLapTime, formatSigned } from '../../../helpers/format';
import { speedIn } from '../../../helpers/units';
import type { CornerResult } from '../../../telemetry/comparison/comparison';
import type { ColorName } from '../../../theme/tokens';
import { toneOfDelta } from '../../charts/readings';

export const CORNER_COLUMNS = ['Brake', 'Entry', 'Apex', 'Exit', 'Time'];

/** A smaller difference in speed is within what GPS gets wrong, so it gets no colour. */
const LEAST_TELLING_KMH = 1;

const APPROACH_NAMES = { lift: 'Lift', flat: 'Flat' };
const REFERENCE_APPROACHES = { brake: 'Ref brakes', lift: 'Ref lifts', flat: 'Ref flat' };

export interface Cell {
  value: string;
  /** Against the reference. Left out without one. */
  difference?: string;
  tone?: ColorName;
}

/** Such a braking point lies in the lap before, so how far back it was isn't known. */
function brakesOverLine({ approach, entryM }: CornerResult): boolean {
  return approach === 'brake' && entryM === 0;
}

function brakingDifference(corner: CornerResult, reference: CornerResult): string | undefined {
  if (corner.approach !== reference.approach) return REFERENCE_APPROACHES[reference.approach];
  if (brakesOverLine(corner) || brakesOverLine(reference)) return undefined;
  const laterM = corner.entryM - reference.entryM;
  if (corner.approach !== 'brake' || laterM === 0) return 'Same';
  return `${Math.abs(laterM)} m ${laterM > 0 ? 'later' : 'earlier'}`;
}

function brakingPoint(corner: CornerResult): string {
  if (corner.approach !== 'brake') return APPROACH_NAMES[corner.approach];
  return brakesOverLine(corner) ? 'Before line' : `${corner.entryM} m`;
}

function speedCell(speedKmh: number, referenceKmh: number | undefined, unit: SpeedUnit): Cell {
  const value = speedIn(unit, speedKmh).toFixed(1);
  if (referenceKmh === undefined) return { value };

  const fasterKmh = speedKmh - referenceKmh;
  const difference = formatSigned(speedIn(unit, fasterKmh), 1);
  if (Math.abs(fasterKmh) < LEAST_TELLING_KMH) return { value, difference };
  return { value, difference, tone: fasterKmh > 0 ? 'gain' : 'loss' };
}

/** One for each of CORNER_COLUMNS. */
export function cornerCells(
  corner: CornerResult,
  reference: CornerResult | undefined,
  unit: SpeedUnit,
): Cell[] {
  return [
    { value: brakingPoint(corner), difference: reference && brakingDifference(corner, reference) },
    speedCell(corner.entryKmh, reference?.entryKmh, unit),
    speedCell(corner.apexKmh, reference?.apexKmh, unit),
    speedCell(corner.exitKmh, reference?.exitKmh, unit),
    {
      value: formatLapTime(corner.timeMs),
      difference: reference && formatDelta(corner.deltaMs),
      tone: toneOfDelta(corner.deltaMs),
    },
  ];
}

/** A row as a screen reader says it. */
export function spokenCorner(n: number, cells: Cell[]): string {
  const columns = cells.map(({ value, difference }, index) =>
    `${CORNER_COLUMNS[index]} ${value} ${difference ?? ''}`.trim(),
  );
  return [`Turn ${n}`, ...columns].join(', ');
}

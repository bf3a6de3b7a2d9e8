import type { Vehicle } from '../../../domain/records/garage';
import type { Session } from '../../../domain/records/session';
import type { Setup } from '../../../domain/records/setup';
import type { SessionLap } from '../laps/bestLap';
import type { Records } from '../records/records';
import { surfaceOf, type Surface } from './surface';

const DRIEST_FIRST: Surface[] = ['dry', 'damp', 'wet'];

export interface SetupChange {
  before: Setup;
  after: Setup;
  /** Set when the driver moved to another kart. */
  newKart: Vehicle | undefined;
}

/** A session's best lap, as a step in a driver's progress. */
export interface TrendPoint extends SessionLap {
  bestSoFarMs: number;
  /** From the point before. */
  setupChange: SetupChange | null;
}

export interface Trend {
  surface: Surface;
  /** Oldest first, and at least one. */
  points: TrendPoint[];
}

function setupChange(records: Records, previous: Session, session: Session): SetupChange | null {
  const before = records.get('setup', previous.setupId);
  const after = records.get('setup', session.setupId);
  if (!before || !after || before.id === after.id) return null;

  const isSameKart = previous.vehicleId === session.vehicleId;
  const newKart = isSameKart ? undefined : records.get('vehicle', session.vehicleId);
  return { before, after, newKart };
}

function pointsOf(records: Records, oldestFirst: SessionLap[]): TrendPoint[] {
  const points: TrendPoint[] = [];
  for (const { session, lap } of oldestFirst) {
    const previous = points.at(-1);
    points.push({
      session,
      lap,
      bestSoFarMs: Math.min(lap.timeMs, previous?.bestSoFarMs ?? Infinity),
      setupChange: previous ? setupChange(records, previous.session, session) : null,
    });
  }
  return points;
}

/** One trend for each surface that was driven, so that rain never reads as lost form. */
export function trendsOf(records: Records, oldestFirst: SessionLap[]): Trend[] {
  return DRIEST_FIRST.flatMap((surface) => {
    const runs = oldestFirst.filter(({ session }) => surfaceOf(records, session) === surface);
    return runs.length > 0 ? { surface, points: pointsOf(records, runs) } : [];
  });
}

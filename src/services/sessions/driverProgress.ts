import { groups, least } from 'd3-array';
import type { Layout } from '../../../domain/records/circuit';
import type { Driver } from '../../../domain/records/driver';
import type { Session } from '../../../domain/records/session';
import { latestFirst } from '../../lib/order';
import { layoutName } from '../circuits/layoutName';
import { layoutOfSession, layoutsAt } from '../circuits/layouts';
import { circuitName } from '../circuits/teamCircuits';
import { fastestFirst, withBestLaps, type SessionLap } from '../laps/bestLap';
import type { Records } from '../records/records';
import { trendsOf, type Trend } from './trends';

/** A driver's record on one layout, or at one circuit where no GPS shows the layout. */
export interface CourseProgress {
  id: string;
  circuitName: string;
  layout: Layout | null;
  /** Null where the circuit's name says it all. */
  layoutName: string | null;
  best: SessionLap;
  trends: Trend[];
}

export interface DriverProgress {
  driver: Driver;
  /** Latest first. */
  sessions: Session[];
  /** Those with a valid lap, the one driven last first. */
  courses: CourseProgress[];
}

function tellingName(records: Records, circuitId: string, layout: Layout | null): string | null {
  const layoutCount = layoutsAt(records, circuitId).length;
  if (!layout) return layoutCount > 0 ? 'Unknown layout' : null;
  return layout.name || layoutCount > 1 ? layoutName(records, layout) : null;
}

function courseProgress(records: Records, id: string, runs: SessionLap[]): CourseProgress | null {
  const best = least(runs, fastestFirst);
  if (!best) return null;

  const { circuitId } = best.session;
  const layout = layoutOfSession(records, best.session);
  return {
    id,
    circuitName: circuitName(records, circuitId),
    layout,
    layoutName: tellingName(records, circuitId, layout),
    best,
    trends: trendsOf(records, runs.toReversed()),
  };
}

export function driverProgress(records: Records, driverId: string): DriverProgress | null {
  const driver = records.get('driver', driverId);
  if (!driver) return null;

  const sessions = latestFirst(records.where('session', 'driverId', driverId));
  const courses = groups(
    withBestLaps(records, sessions),
    ({ session }) => layoutOfSession(records, session)?.id ?? session.circuitId,
  ).flatMap(([id, runs]) => courseProgress(records, id, runs) ?? []);
  return { driver, sessions, courses };
}

import { greatest, min } from 'd3-array';
import type { Layout } from '../../../domain/records/circuit';
import type { Session } from '../../../domain/records/session';
import { latestFirst } from '../../lib/order';
import { layoutOfSession, sessionsOnLayout } from '../circuits/layouts';
import { withBestLaps, type SessionLap } from '../laps/bestLap';
import type { Records } from '../records/records';
import { sessionSummary, type SessionSummary } from './sessionSummary';
import { surfaceOf, type Surface } from './surface';

/** Few enough that Home's next block starts on the first screenful. */
const RECENT_SESSION_COUNT = 3;

export interface LatestRun extends SessionSummary {
  layout: Layout | null;
  surface: Surface;
  /** To the driver's best before it on that layout and surface. Null without one. */
  gapToBestMs: number | null;
}

function gapToBestMs(records: Records, layout: Layout, run: SessionLap): number | null {
  const surface = surfaceOf(records, run.session);
  const earlier = sessionsOnLayout(records, layout).filter(
    (other) =>
      other.id !== run.session.id &&
      other.driverId === run.session.driverId &&
      surfaceOf(records, other) === surface,
  );
  const bestMs = min(withBestLaps(records, earlier), ({ lap }) => lap.timeMs);
  return bestMs === undefined ? null : run.lap.timeMs - bestMs;
}

/** This driver's latest run or, without a driver, the team's. */
export function latestRun(records: Records, driverId: string | undefined): LatestRun | null {
  const sessions = driverId
    ? records.where('session', 'driverId', driverId)
    : records.list('session');
  const session = greatest(sessions, ({ startedAt }) => startedAt);
  if (!session) return null;

  const summary = sessionSummary(records, session);
  const lap = summary.bestLap;
  const layout = layoutOfSession(records, session);
  return {
    ...summary,
    layout,
    surface: surfaceOf(records, session),
    gapToBestMs: lap && layout ? gapToBestMs(records, layout, { session, lap }) : null,
  };
}

export function recentSessions(records: Records): Session[] {
  return latestFirst(records.list('session')).slice(0, RECENT_SESSION_COUNT);
}

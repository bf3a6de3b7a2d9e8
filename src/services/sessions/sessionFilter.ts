import type { Session } from '../../../domain/records/session';
import { daysOf, type Period } from './period';
import type { TrackDay } from './trackDays';

/** A session must match every part that is set. */
export interface SessionFilter {
  driverId?: string;
  vehicleId?: string;
  circuitId?: string;
  period?: Period;
}

/** A line of the sessions list. The first of a track day carries that day's heading. */
export interface ListedSession {
  session: Session;
  startsTrackDay: boolean;
}

const ALL_DAYS = { firstMs: -Infinity, lastMs: Infinity };

export function filterSessions(
  days: readonly TrackDay[],
  { driverId, vehicleId, circuitId, period }: SessionFilter,
  today: Date,
): ListedSession[] {
  const { firstMs, lastMs } = period ? daysOf(period, today) : ALL_DAYS;
  const matches = (session: Session): boolean =>
    (!driverId || session.driverId === driverId) &&
    (!vehicleId || session.vehicleId === vehicleId) &&
    (!circuitId || session.circuitId === circuitId);

  return days
    .filter(({ dayMs }) => dayMs >= firstMs && dayMs <= lastMs)
    .flatMap(({ sessions }) =>
      sessions.filter(matches).map((session, index) => ({ session, startsTrackDay: index === 0 })),
    );
}

import { startOfDay } from 'date-fns/startOfDay';
import type { Session } from '../../../domain/records/session';
import { latestFirst } from '../../lib/order';

/** One day's sessions at one circuit, latest first. */
export interface TrackDay {
  /** The day's midnight, by the phone's clock. */
  dayMs: number;
  circuitId: string;
  sessions: Session[];
}

/** Latest first. */
export function trackDays(sessions: readonly Session[]): TrackDay[] {
  const days = new Map<string, TrackDay>();
  for (const session of latestFirst(sessions)) {
    const dayMs = startOfDay(session.startedAt).getTime();
    const key = `${dayMs} ${session.circuitId}`;
    const day = days.get(key) ?? { dayMs, circuitId: session.circuitId, sessions: [] };
    day.sessions.push(session);
    days.set(key, day);
  }
  return [...days.values()];
}

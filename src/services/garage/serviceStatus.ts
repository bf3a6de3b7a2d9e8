import { millisecondsInHour } from 'date-fns/constants';
import type { ServiceRecord } from '../../../domain/records/garage';
import type { Run } from '../../../domain/records/session';
import { runningTimeMs, runsAfter } from './runningTime';

/** The last fifth of an interval leaves time to get the part. */
const DUE_SOON_FRACTION = 0.8;

export type Urgency = 'due' | 'soon' | 'fine' | 'noInterval';

export interface ServiceStatus {
  urgency: Urgency;
  /** Of the interval that runs out first. 1 or more is due. */
  fractionUsed: number;
  usedMs: number;
  /** Negative once overdue, and null without that interval. */
  leftMs: number | null;
  leftSessions: number | null;
}

function urgencyAt(fractionUsed: number): Urgency {
  if (fractionUsed >= 1) return 'due';
  return fractionUsed >= DUE_SOON_FRACTION ? 'soon' : 'fine';
}

/** Where an item stands, given its latest record and all runs of its kart or engine. */
export function serviceStatus(record: ServiceRecord, runs: readonly Run[]): ServiceStatus {
  const { doneAt, dueEveryHours, dueEverySessions } = record;
  const since = runsAfter(runs, doneAt);
  const usedMs = runningTimeMs(since);
  // In whole milliseconds, because 1.1 hours multiply out to a hair over 66 minutes.
  const intervalMs = dueEveryHours && Math.round(dueEveryHours * millisecondsInHour);
  const fractionUsed = Math.max(
    intervalMs ? usedMs / intervalMs : 0,
    dueEverySessions ? since.length / dueEverySessions : 0,
  );

  return {
    urgency: intervalMs || dueEverySessions ? urgencyAt(fractionUsed) : 'noInterval',
    fractionUsed,
    usedMs,
    leftMs: intervalMs ? intervalMs - usedMs : null,
    leftSessions: dueEverySessions ? dueEverySessions - since.length : null,
  };
}

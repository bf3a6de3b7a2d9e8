import type { ServiceRecord } from '../../../domain/records/garage';
import type { Tone } from '../../components/ui';
import { formatCount, formatDayAndClock, joinFacts } from '../../helpers/format';
import type { ServiceEntry } from '../../hooks/garage/useServiceLog';
import type { ServiceStatus, Urgency } from '../../services/garage/serviceStatus';
import { formatRunningTime } from '../garage/timeWording';

export const URGENCY_LOOKS: Record<Urgency, { tone: Tone; pill?: string }> = {
  due: { tone: 'loss', pill: 'Due' },
  soon: { tone: 'warning', pill: 'Due soon' },
  fine: { tone: 'gain' },
  noInterval: { tone: 'soft' },
};

/** Those of the two that are above zero, in words. */
function amounts(timeMs: number, sessions: number): string[] {
  return [
    timeMs > 0 && formatRunningTime(timeMs),
    sessions > 0 && formatCount(sessions, 'session'),
  ].filter((amount) => amount !== false);
}

/** "2 h 10 min or 3 sessions left", "Interval reached" or "20 min over". */
export function amountLeft(status: ServiceStatus): string {
  if (status.urgency === 'noInterval') return `${formatRunningTime(status.usedMs)} run since`;

  const [leftMs, leftSessions] = [status.leftMs ?? 0, status.leftSessions ?? 0];
  if (status.urgency !== 'due') return `${amounts(leftMs, leftSessions).join(' or ')} left`;

  const over = amounts(-leftMs, -leftSessions);
  return over.length === 0 ? 'Interval reached' : `${over.join(' and ')} over`;
}

/** "Every 8 hours or 6 sessions". */
export function intervalText({ dueEveryHours, dueEverySessions }: ServiceRecord): string {
  const intervals = [
    dueEveryHours !== null && formatCount(dueEveryHours, 'hour'),
    dueEverySessions !== null && formatCount(dueEverySessions, 'session'),
  ].filter(Boolean);
  return intervals.length === 0 ? 'No interval' : `Every ${intervals.join(' or ')}`;
}

export function entrySummary({ record, fileCount }: ServiceEntry): string {
  return joinFacts(
    formatDayAndClock(record.doneAt),
    record.notes !== '' && 'Has notes',
    fileCount > 0 && formatCount(fileCount, 'file'),
  );
}

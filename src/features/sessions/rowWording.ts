import { formatClock, formatDayAndClock, joinFacts } from '../../helpers/format';
import type { SessionSummary } from '../../services/sessions/sessionSummary';
import { conditionsSummary } from '../conditions/conditionsWording';

/** What the page or heading above a row has said already. */
export type RowContext = 'trackDay' | 'driver' | 'circuit';

interface RowWording {
  title: string;
  facts: string;
  place: string | null;
}

export function rowWording(summary: SessionSummary, under?: RowContext): RowWording {
  const { session, driver, kart, circuitName, conditions } = summary;
  const when = (under === 'trackDay' ? formatClock : formatDayAndClock)(session.startedAt);
  const details = joinFacts(kart?.name, conditionsSummary(conditions));

  if (under === 'driver') return { title: when, facts: details, place: circuitName };
  return {
    title: driver?.name ?? 'Unknown driver',
    facts: joinFacts(when, details),
    place: under ? null : circuitName,
  };
}

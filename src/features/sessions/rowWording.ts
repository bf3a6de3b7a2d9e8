import { formatClock, formatDayAndClock, joinFacts } from '../../helpers/format';
import type { SessionSummary } from '../../services/sessions/sessionSummary';
import { conditionsSummary } from './conditionsWording';

/** What the page or heading above a row has said already. */
export type RowContext = 'trackDay' | 'driver' | 'circuit';

interface RowWording {
  title: string;
  /** Follows the title, as far as there is room. */
  place: string | null;
  facts: string;
}

export function rowWording(summary: SessionSummary, under?: RowContext): RowWording {
  const { session, driver, kart, circuitName, conditions } = summary;
  const lead =
    under === 'trackDay'
      ? joinFacts(formatClock(session.startedAt), kart?.name)
      : formatDayAndClock(session.startedAt);

  return {
    title: under === 'driver' ? circuitName : (driver?.name ?? 'Unknown driver'),
    place: under ? null : circuitName,
    facts: joinFacts(lead, conditionsSummary(conditions)),
  };
}

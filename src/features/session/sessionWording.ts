import { formatDayAndClock, joinFacts } from '../../helpers/format';
import type { SessionDetail } from '../../services/sessionDetail/sessionDetail';

/** "Junior driver · Today, 09:30" */
export function sessionByline({ driver, session }: SessionDetail): string {
  return joinFacts(driver?.name, formatDayAndClock(session.startedAt));
}

import { format } from 'date-fns/format';
import { Failure } from '../../lib/errors';
import type { Records } from '../records/records';
import { sessionDetail, type SessionDetail } from '../sessionDetail/sessionDetail';

export function sessionToShare(records: Records, sessionId: string): SessionDetail {
  const detail = sessionDetail(records, sessionId);
  if (!detail) throw new Failure('refused', 'This session has been deleted.');
  return detail;
}

/** "2026-05-17 0930 Junior driver", which a folder sorts by time. */
export function fileTitle({ session, driver }: SessionDetail): string {
  return `${format(session.startedAt, 'yyyy-MM-dd HHmm')} ${driver?.name ?? 'Session'}`;
}

import { useCallback } from 'react';
import type { Records } from '../../services/records/records';
import { sessionSummary, type SessionSummary } from '../../services/sessions/sessionSummary';
import { useTeamRecords } from '../records/useRecords';

export function useSessionSummary(sessionId: string): SessionSummary | null {
  const select = useCallback(
    (records: Records) => {
      const session = records.get('session', sessionId);
      return session ? sessionSummary(records, session) : null;
    },
    [sessionId],
  );
  return useTeamRecords(select).data ?? null;
}

import type { UseQueryResult } from '@tanstack/react-query';
import { useCallback } from 'react';
import type { Records } from '../../services/records/records';
import { sessionDetail, type SessionDetail } from '../../services/sessionDetail/sessionDetail';
import { useTeamRecords } from '../records/useRecords';

/** Its data is null once the session has been deleted. */
export function useSessionDetail(sessionId: string): UseQueryResult<SessionDetail | null> {
  return useTeamRecords(
    useCallback((records: Records) => sessionDetail(records, sessionId), [sessionId]),
  );
}

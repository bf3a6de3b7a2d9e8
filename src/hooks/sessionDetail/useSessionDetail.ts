import { useMutation, type UseQueryResult } from '@tanstack/react-query';
import { useCallback } from 'react';
import type { LapValidity } from '../../../domain/records/session';
import type { Records } from '../../services/records/records';
import { sessionDetail, type SessionDetail } from '../../services/sessionDetail/sessionDetail';
import type { Action } from '../core/action';
import { useTeamData } from '../core/useTeamData';
import { useTeamRecords } from '../records/useRecords';

/** Its data is null once the session has been deleted. */
export function useSessionDetail(sessionId: string): UseQueryResult<SessionDetail | null> {
  return useTeamRecords(
    useCallback((records: Records) => sessionDetail(records, sessionId), [sessionId]),
  );
}

export function useSetLapValidity(): Action<LapValidity> {
  const { book } = useTeamData();
  return useMutation({ mutationFn: (record) => book.save([{ kind: 'lapValidity', record }]) });
}

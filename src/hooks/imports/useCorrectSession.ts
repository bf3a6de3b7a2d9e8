import { useMutation, type UseQueryResult } from '@tanstack/react-query';
import type { Layout } from '../../../domain/records/circuit';
import type { Session } from '../../../domain/records/session';
import { correctSession } from '../../services/imports/correctSession';
import type { Assignment } from '../../services/imports/importJob';
import type { Action } from '../core/action';
import { useTeamRecords } from '../records/useRecords';
import { useTeamContext } from '../teams/useTeamContext';

export interface SessionToCorrect {
  session: Session;
  layout: Layout | undefined;
}

export function useSessionToCorrect(sessionId: string): UseQueryResult<SessionToCorrect | null> {
  return useTeamRecords((records) => {
    const session = records.get('session', sessionId);
    return session ? { session, layout: records.get('layout', session.layoutId) } : null;
  });
}

export function useCorrectSession(sessionId: string): Action<Assignment> {
  const context = useTeamContext();
  return useMutation({
    mutationFn: (assignment) => correctSession(context, sessionId, assignment),
  });
}

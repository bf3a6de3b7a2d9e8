import type { UseQueryResult } from '@tanstack/react-query';
import { useCallback } from 'react';
import type { Session } from '../../../domain/records/session';
import { latestRun, recentSessions, type LatestRun } from '../../services/sessions/latestRun';
import { useTeamRecords } from '../records/useRecords';

export function useLatestRun(driverId: string | undefined): UseQueryResult<LatestRun | null> {
  return useTeamRecords(useCallback((records) => latestRun(records, driverId), [driverId]));
}

export function useRecentSessions(): UseQueryResult<Session[]> {
  return useTeamRecords(recentSessions);
}

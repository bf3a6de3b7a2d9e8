import type { UseQueryResult } from '@tanstack/react-query';
import { useCallback } from 'react';
import { driverProgress, type DriverProgress } from '../../services/sessions/driverProgress';
import { useTeamRecords } from '../records/useRecords';

export function useDriverProgress(driverId: string): UseQueryResult<DriverProgress | null> {
  return useTeamRecords(useCallback((records) => driverProgress(records, driverId), [driverId]));
}

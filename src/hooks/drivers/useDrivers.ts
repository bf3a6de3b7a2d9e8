import type { UseQueryResult } from '@tanstack/react-query';
import { useCallback } from 'react';
import type { Driver } from '../../../domain/records/driver';
import { inNameOrder } from '../../lib/order';
import type { Records } from '../../services/records/records';
import { useTeamRecords } from '../records/useRecords';

export interface DriverEntry {
  driver: Driver;
  sessionCount: number;
  pending: boolean;
}

function driverEntry(records: Records, driver: Driver): DriverEntry {
  return {
    driver,
    sessionCount: records.where('session', 'driverId', driver.id).length,
    pending: records.isPending('driver', driver.id),
  };
}

function driversByName(records: Records): DriverEntry[] {
  return inNameOrder(records.list('driver')).map((driver) => driverEntry(records, driver));
}

export function useDrivers(): UseQueryResult<DriverEntry[]> {
  return useTeamRecords(driversByName);
}

export function useDriver(driverId: string | null): UseQueryResult<DriverEntry | null> {
  const select = useCallback(
    (records: Records) => {
      const driver = records.get('driver', driverId);
      return driver ? driverEntry(records, driver) : null;
    },
    [driverId],
  );
  return useTeamRecords(select);
}

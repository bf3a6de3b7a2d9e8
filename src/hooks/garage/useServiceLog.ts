import type { UseQueryResult } from '@tanstack/react-query';
import { useCallback } from 'react';
import type { ServiceRecord } from '../../../domain/records/garage';
import {
  findItem,
  machineOf,
  nameOfMachine,
  serviceHistory,
  serviceItems,
  upcomingService,
  type Machine,
  type ServiceItem,
} from '../../services/garage/serviceItems';
import type { Records } from '../../services/records/records';
import { useTeamRecords } from '../records/useRecords';

export interface ServiceEntry {
  record: ServiceRecord;
  machine: Machine;
  fileCount: number;
  pending: boolean;
}

function entryOf(records: Records, record: ServiceRecord): ServiceEntry {
  return {
    record,
    machine: machineOf(record),
    fileCount: records.where('fileAsset', 'ownerId', record.id).length,
    pending: records.isPending('serviceRecord', record.id),
  };
}

export function useUpcomingService(): UseQueryResult<ServiceItem[]> {
  return useTeamRecords(upcomingService);
}

export function useServiceLog({
  kind,
  id,
}: Machine): UseQueryResult<{ items: ServiceItem[]; history: ServiceEntry[] }> {
  const select = useCallback(
    (records: Records) => ({
      items: serviceItems(records, { kind, id }),
      history: serviceHistory(records, { kind, id }).map((record) => entryOf(records, record)),
    }),
    [kind, id],
  );
  return useTeamRecords(select);
}

export function useServiceEntry(recordId: string): UseQueryResult<ServiceEntry | null> {
  return useTeamRecords((records) => {
    const record = records.get('serviceRecord', recordId);
    return record ? entryOf(records, record) : null;
  });
}

export function useMachineName(machine: Machine): string | undefined {
  return useTeamRecords((records) => nameOfMachine(records, machine)).data;
}

interface KnownItems {
  /** Most urgent first. */
  names: string[];
  /** Matches whatever the letter case. */
  latestRecordOf: (name: string) => ServiceRecord | undefined;
}

export function useKnownItems(machine: Machine): KnownItems {
  const items = useServiceLog(machine).data?.items ?? [];
  return {
    names: items.map(({ record }) => record.item),
    latestRecordOf: (name) => findItem(items, name)?.record,
  };
}

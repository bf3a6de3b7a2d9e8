import type { UseQueryResult } from '@tanstack/react-query';
import { greatest } from 'd3-array';
import type { Logger } from '../../../domain/records/logger';
import { inNameOrder } from '../../lib/order';
import type { Records } from '../../services/records/records';
import { useTeamRecords } from '../records/useRecords';

export interface LoggerEntry {
  logger: Logger;
  isPending: boolean;
  isLastConnected: boolean;
}

function entriesOf(records: Records): LoggerEntry[] {
  const lastConnected = greatest(records.list('logger'), ({ lastConnectedAt }) => lastConnectedAt);
  return inNameOrder(records.list('logger')).map((logger) => ({
    logger,
    isPending: records.isPending('logger', logger.id),
    isLastConnected: logger === lastConnected,
  }));
}

export function useLoggers(): UseQueryResult<LoggerEntry[]> {
  return useTeamRecords(entriesOf);
}

export function useLogger(loggerId: string): UseQueryResult<Logger | null> {
  return useTeamRecords((records) => records.get('logger', loggerId) ?? null);
}

import { isToday } from 'date-fns/isToday';
import { formatClock, formatCount, formatDate, joinFacts } from '../../helpers/format';
import type { SyncStatus } from '../../services/sync/sync';

function lastSync(lastSyncAt: string | null): string {
  if (lastSyncAt === null) return 'Not synced yet';
  return `Last sync ${isToday(lastSyncAt) ? formatClock(lastSyncAt) : formatDate(lastSyncAt)}`;
}

/** Null while syncing works, so that the page doesn't jump with every edit. */
export function syncWording({
  offline,
  problem,
  waitingCount,
  lastSyncAt,
}: SyncStatus): string | null {
  if (!offline && problem === null) return null;
  return joinFacts(
    offline ? 'Offline' : 'Can’t sync',
    waitingCount > 0 && `${formatCount(waitingCount, 'change')} waiting`,
    lastSync(lastSyncAt),
    !offline && problem,
  );
}

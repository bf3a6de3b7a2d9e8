import { useStore } from 'zustand';
import type { SyncStatus } from '../../services/sync/sync';
import { useWorkspace } from '../core/useWorkspace';

export function useSyncStatus(): SyncStatus {
  return useStore(useWorkspace().sync.status);
}

import { useMutation } from '@tanstack/react-query';
import { useCallback } from 'react';
import { useStore } from 'zustand';
import type { Notice } from '../../services/sync/notices';
import type { SyncStatus } from '../../services/sync/sync';
import { useWorkspace } from '../core/useWorkspace';

export function useSyncStatus(): SyncStatus {
  return useStore(useWorkspace().sync.status);
}

/** Sentences about edits that didn't take effect, oldest first. Each stays until dismissed. */
export function useSyncNotices(): { notices: readonly Notice[]; dismiss: (id: string) => void } {
  const { state, dismiss } = useWorkspace().notices;
  return { notices: useStore(state), dismiss: useMutation({ mutationFn: dismiss }).mutate };
}

/** A failure shows in the sync status, not here. */
export function usePullToRefresh(): { refreshing: boolean; onRefresh: () => void } {
  const { isPending, mutate } = useMutation({ mutationFn: useWorkspace().sync.refresh });
  return { refreshing: isPending, onRefresh: useCallback(() => mutate(), [mutate]) };
}

import { useMutation } from '@tanstack/react-query';
import { useCallback } from 'react';
import { useWorkspace } from '../core/useWorkspace';

/** A failure shows in the sync status, not here. */
export function usePullToRefresh(): { refreshing: boolean; onRefresh: () => void } {
  const { isPending, mutate } = useMutation({ mutationFn: useWorkspace().sync.refresh });
  return { refreshing: isPending, onRefresh: useCallback(() => mutate(), [mutate]) };
}

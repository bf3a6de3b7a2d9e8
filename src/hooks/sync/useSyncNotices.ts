import { useMutation } from '@tanstack/react-query';
import { useStore } from 'zustand';
import type { Notice } from '../../services/sync/notices';
import { useWorkspace } from '../core/useWorkspace';

/** Sentences about edits that didn't take effect, oldest first. Each stays until dismissed. */
export function useSyncNotices(): { notices: readonly Notice[]; dismiss: (id: string) => void } {
  const { state, dismiss } = useWorkspace().notices;
  return { notices: useStore(state), dismiss: useMutation({ mutationFn: dismiss }).mutate };
}

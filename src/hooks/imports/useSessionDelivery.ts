import { useStore } from 'zustand';
import { useTeamData } from '../core/useTeamData';
import { useWorkspace } from '../core/useWorkspace';
import { useUploadProgress } from '../records/useUploadProgress';

/** How far a session is on its way to the team. */
export interface Delivery {
  isLocalCopy: boolean;
  /** Also true of a session that the team has, while a correction to it is unsent. */
  isPending: boolean;
  /** 0 to 1. Null once the team has the session. */
  uploadedFraction: number | null;
  isOffline: boolean;
}

export function useSessionDelivery(sessionId: string): Delivery {
  const { state } = useTeamData().book;
  return {
    isLocalCopy: useStore(state, ({ records }) => records.isLocalCopy('session', sessionId)),
    isPending: useStore(state, ({ records }) => records.isPending('session', sessionId)),
    uploadedFraction: useUploadProgress(sessionId),
    isOffline: useStore(useWorkspace().sync.status, ({ offline }) => offline),
  };
}

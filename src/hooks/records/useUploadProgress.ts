import { useStore } from 'zustand';
import { useTeamData } from '../core/useTeamData';

/** How much of a session's or file asset's upload is done, 0 to 1. Null once the team has it. */
export function useUploadProgress(recordId: string): number | null {
  return useStore(useTeamData().uploads.progress, (progress) => progress[recordId] ?? null);
}

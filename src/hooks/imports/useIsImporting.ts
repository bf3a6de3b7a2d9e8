import { useStore } from 'zustand';
import { useTeamData } from '../core/useTeamData';
import { useWorkspace } from '../core/useWorkspace';

/** Whether a run is being downloaded, read or uploaded, as opposed to waiting for something. */
export function useIsImporting(): boolean {
  const { imports } = useTeamData();
  const isWorking = useStore(imports.progress, (progress) =>
    Object.values(progress).some((fraction) => fraction !== undefined),
  );
  const hasUpload = useStore(imports.state, (jobs) => jobs.some(({ stage }) => stage === 'upload'));
  const canUpload = useStore(useWorkspace().sync.status, (now) => !now.offline && !now.problem);
  return isWorking || (hasUpload && canUpload);
}

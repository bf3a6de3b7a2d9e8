import type { Workspace } from '../../src/services/account/workspace';
import { isUnsaved, type Assignment } from '../../src/services/imports/importJob';
import type { RecordingFile } from '../../src/telemetry/recording';

/** Imports a recording through the app's own queue, without the screens. Gives the session's id. */
export async function importFile(
  workspace: Workspace,
  teamId: string,
  file: RecordingFile,
  assignment: Partial<Assignment> & Pick<Assignment, 'driverId' | 'vehicleId' | 'circuitId'>,
): Promise<string> {
  const { imports } = workspace.teams.dataOf(teamId);
  const jobId = await imports.addFile(file);
  await imports.answer(jobId, {
    assignment: { engineId: null, setupId: null, ...assignment },
    enteredStart: new Date().toISOString(),
    isOverlapAccepted: true,
  });
  await imports.idle();

  const job = imports.state.getState().find(({ id }) => id === jobId);
  if (job?.sessionId && !isUnsaved(job)) return job.sessionId;
  throw new Error(job?.failure?.message ?? 'The team has no such driver, kart or circuit.');
}

import { saveRun, type Assignment } from '../../src/services/imports/saveRun';
import type { Workspace } from '../../src/services/workspace';
import type { RecordingFile } from '../../src/telemetry/recording';
import { memoryServices } from '../standIns/memory/memoryServices';

/** Imports a recording through the app's own code, without the screens. Gives the session's id. */
export function importFile(
  workspace: Workspace,
  teamId: string,
  file: RecordingFile,
  assignment: Assignment,
): Promise<string> {
  return saveRun(
    workspace.teams.dataOf(teamId),
    workspace.user,
    memoryServices('').crypto,
    file,
    assignment,
  );
}

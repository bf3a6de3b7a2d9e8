import { teamRecordCalls } from '../api/recordCalls';
import { createFetchAhead } from '../files/fetchAhead';
import { createRecordFiles, type RecordFiles } from '../files/recordFiles';
import { createUploads, type Uploads } from '../files/uploads';
import { openImportQueue, type ImportQueue } from '../imports/importQueue';
import { openRecordBook } from '../records/recordBook';
import type { SyncedBook } from '../records/syncedBook';
import type { UserContext } from './userContext';

/** All that the phone keeps of one team. */
export interface TeamData extends SyncedBook {
  teamId: string;
  files: RecordFiles;
  uploads: Uploads;
  imports: ImportQueue;
  fetchAhead(): Promise<void>;
  /** Aborts when the team is dropped, the user signs out or the app stops. */
  closed: AbortSignal;
  erase(): Promise<void>;
}

export async function openTeamData(context: UserContext, teamId: string): Promise<TeamData> {
  const { services, api, senderId, nowMs } = context;
  const lifetime = new AbortController();
  const closed = lifetime.signal;
  context.closed.addEventListener('abort', () => lifetime.abort());

  const jsonStore = context.jsonStore.within(`teams/${teamId}`, closed);
  const folder = `${context.folder}/${teamId}`;
  const files = createRecordFiles(services.files, api, `${folder}/files`, closed);
  const book = await openRecordBook({ ...context, jsonStore, files });

  return {
    teamId,
    closed,
    files,
    book,
    nowMs,
    calls: teamRecordCalls(api, senderId, teamId),
    uploads: createUploads({ teamId, api, book, files }),
    imports: await openImportQueue(
      { ...context, teamId, book, files, closed },
      jsonStore.within('imports'),
    ),
    fetchAhead: createFetchAhead(book, files),
    async erase() {
      lifetime.abort();
      await jsonStore.wipe();
      await services.files.remove(folder);
    },
  };
}

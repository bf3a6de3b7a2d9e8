import type { User } from '../../../domain/accounts';
import type { ApiClient } from '../api/client';
import { personalRecordCalls } from '../api/recordCalls';
import { openRecordBook, type RecordBook } from '../records/recordBook';
import { JsonStore } from '../storage/jsonStore';
import { openNotices, type Notices } from '../sync/notices';
import { openSync, type Sync } from '../sync/sync';
import { openTeams, type Teams } from '../teams/teams';
import type { UserContext } from '../teams/userContext';

/** All that the phone keeps and does for one signed-in user. */
export interface Workspace {
  user: User;
  api: ApiClient;
  teams: Teams;
  /** Settings, favorites and saved views. */
  personal: RecordBook;
  sync: Sync;
  notices: Notices;
  /** Removes the user's records and files from the phone. */
  erase(): Promise<void>;
}

type Basics = Pick<UserContext, 'services' | 'user' | 'api' | 'closed' | 'nowMs'>;

const NO_FILES = { sizeOf: async () => null, remove: async () => undefined };

/** Reads only the phone, so it works offline. */
export async function openWorkspace(basics: Basics): Promise<Workspace> {
  const { services, user, api, closed, nowMs } = basics;
  const folder = `users/${user.id}`;
  const jsonStore = new JsonStore(services.storage).within(folder, closed);
  const newId = (): string => services.crypto.newId();
  const notices = await openNotices(jsonStore, newId);

  const storedSenderId = await jsonStore.read<string>('senderId');
  const senderId = storedSenderId ?? newId();
  if (!storedSenderId) await jsonStore.write({ senderId });

  const context = { ...basics, jsonStore, folder, senderId, newId, onNotice: notices.add };
  const personal = await openRecordBook({
    ...context,
    jsonStore: jsonStore.within('personal'),
    files: NO_FILES,
  });
  const teams = await openTeams(context);
  const calls = personalRecordCalls(api, senderId);
  const sync = await openSync(context, { book: personal, calls, nowMs }, teams);
  teams.onEachData(({ imports }) => imports.start(sync.request));

  async function erase(): Promise<void> {
    await jsonStore.wipe();
    await services.files.remove(folder);
  }

  return { user, api, teams, personal, sync, notices, erase };
}

import { createStore, type StoreApi } from 'zustand/vanilla';
import { isFailure, messageOf, reportUnexpected } from '../../lib/errors';
import type { SyncedBook } from '../records/syncedBook';
import type { Teams } from '../teams/teams';
import type { UserContext } from '../teams/userContext';
import { createBackgroundTask } from './backgroundTask';
import { exchange } from './exchange';
import { watchQueues } from './watchQueues';

// Often enough that a note reaches the next phone in the tent before anyone thinks to refresh.
const REPEAT_MS = 30_000;

export interface SyncStatus {
  /** The server is out of reach, whether or not the phone has a network. */
  offline: boolean;
  syncing: boolean;
  /** Edits that the server has yet to confirm, in all of the user's teams. */
  waitingCount: number;
  lastSyncAt: string | null;
  /** Why the last sync or upload failed although the server was in reach. */
  problem: string | null;
}

export interface Sync {
  status: StoreApi<SyncStatus>;
  /** From now on syncs by itself: at once, after an edit, on reconnecting and regularly. */
  start(): void;
  /** Asks for a sync in the background. */
  request(): void;
  /** Syncs the records now. Files follow in the background. */
  refresh(): Promise<void>;
  /** Syncs the records and sends every queued file, for callers that must know it has been done. */
  flush(): Promise<void>;
}

/** One team's trouble doesn't stop the others, but without a connection none needs trying. */
async function inSequence(steps: (() => Promise<void>)[]): Promise<void> {
  const errors: unknown[] = [];
  for (const step of steps) {
    await step().catch((error: unknown) => errors.push(error));
    if (isFailure(errors.at(-1), 'offline', 'timeout')) break;
  }
  if (errors.length > 0) throw errors.at(-1);
}

function problemOf(error: unknown): string | null {
  return isFailure(error, 'offline', 'timeout', 'signedOut') ? null : messageOf(error);
}

export async function openSync(
  context: UserContext,
  personal: SyncedBook,
  teams: Teams,
): Promise<Sync> {
  const { services, jsonStore, closed, nowMs } = context;
  const storedSyncAt = await jsonStore.read<string>('lastSyncAt');
  const status = createStore<SyncStatus>(() => ({
    offline: false,
    syncing: false,
    waitingCount: 0,
    lastSyncAt: storedSyncAt,
    problem: null,
  }));
  let uploadProblem: string | null = null;
  const onError = (error: unknown): void => reportUnexpected(services.crashReporter, error);

  async function syncRecords(): Promise<void> {
    status.setState({ syncing: true });
    try {
      await teams.refresh();
      status.setState({ offline: false });
      await inSequence([...teams.allData(), personal].map((synced) => () => exchange(synced)));
      const lastSyncAt = new Date(nowMs()).toISOString();
      await jsonStore.write({ lastSyncAt });
      status.setState({ syncing: false, problem: uploadProblem, lastSyncAt });
    } catch (error) {
      const offline = isFailure(error, 'offline', 'timeout');
      status.setState({ syncing: false, offline, problem: problemOf(error) });
      throw error;
    } finally {
      if (!status.getState().offline) for (const task of [uploads, downloads]) task.request();
    }
  }

  async function sendFiles(): Promise<void> {
    try {
      await inSequence(teams.allData().map((team) => team.uploads.sendAll));
      uploadProblem = null;
    } catch (error) {
      uploadProblem = problemOf(error);
      if (uploadProblem) status.setState({ problem: uploadProblem });
      throw error;
    }
  }

  function fetchFiles(): Promise<void> {
    return inSequence(teams.allData().map((team) => team.fetchAhead));
  }

  const records = createBackgroundTask({ work: syncRecords, repeatMs: REPEAT_MS, onError, closed });
  const uploads = createBackgroundTask({ work: sendFiles, onError, closed });
  const downloads = createBackgroundTask({ work: fetchFiles, onError, closed });

  watchQueues(personal.book, teams, {
    onWorkToSync: records.request,
    onWaitingCount(waitingCount) {
      if (waitingCount !== status.getState().waitingCount) status.setState({ waitingCount });
    },
  });

  return {
    status,
    request: records.request,
    refresh: records.run,

    start() {
      for (const task of [records, uploads, downloads]) task.start();
      records.request();
      const unsubscribe = services.network.subscribe((isConnected) => {
        if (isConnected) records.request();
        else status.setState({ offline: true });
      });
      closed.addEventListener('abort', () => unsubscribe());
    },

    async flush() {
      await records.run();
      await uploads.run();
      if (status.getState().waitingCount > 0) await records.run();
    },
  };
}

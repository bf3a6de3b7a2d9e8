import { sum } from 'd3-array';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { Failure, isFailure, messageOf } from '../../lib/errors';
import { needsUpload } from '../records/queuedEdit';
import type { RecordBook } from '../records/recordBook';
import type { SyncedBook } from '../records/syncedBook';
import type { Teams } from '../teams/teams';
import type { UserContext } from '../teams/userContext';
import { createJob } from './backgroundTask';
import { exchange } from './exchange';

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
  const books = (): SyncedBook[] => [...teams.allData(), personal];

  function onError(error: unknown): void {
    if (!(error instanceof Failure)) services.crashReporter.report(error);
  }

  async function syncRecords(): Promise<void> {
    status.setState({ syncing: true });
    try {
      await teams.refresh();
      status.setState({ offline: false });
      await inSequence(books().map((synced) => () => exchange(synced)));
      const lastSyncAt = new Date(nowMs()).toISOString();
      await jsonStore.write({ lastSyncAt });
      status.setState({ syncing: false, problem: uploadProblem, lastSyncAt });
    } catch (error) {
      const offline = isFailure(error, 'offline', 'timeout');
      status.setState({ syncing: false, offline, problem: problemOf(error) });
      throw error;
    } finally {
      if (!status.getState().offline) for (const job of [uploads, downloads]) job.request();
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

  const fetchFiles = (): Promise<void> => inSequence(teams.allData().map((t) => t.fetchAhead));
  const records = createJob({ work: syncRecords, repeatMs: REPEAT_MS, onError, closed });
  const uploads = createJob({ work: sendFiles, onError, closed });
  const downloads = createJob({ work: fetchFiles, onError, closed });

  function countWaiting(): void {
    const waitingCount = sum(books(), ({ book }) => book.queue().length);
    if (waitingCount !== status.getState().waitingCount) status.setState({ waitingCount });
  }

  function watch(book: RecordBook): void {
    book.state.subscribe(({ queue }, before) => {
      countWaiting();
      const isEditAdded = queue.length > before.queue.length;
      const isUploadDone =
        queue.filter(needsUpload).length < before.queue.filter(needsUpload).length;
      if (isEditAdded || isUploadDone) records.request();
    });
  }

  watch(personal.book);
  teams.onEachData(({ book }) => watch(book));
  teams.state.subscribe(({ list }, before) => {
    countWaiting();
    if (list && before.list && list.length > before.list.length) records.request();
  });
  countWaiting();

  return {
    status,
    request: records.request,
    refresh: records.run,

    start() {
      for (const job of [records, uploads, downloads]) job.start();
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

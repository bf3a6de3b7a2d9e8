import type { StoreApi } from 'zustand/vanilla';
import type { RecordKey } from '../../../domain/records/kinds';
import type { ChangePage } from '../../../domain/sync';
import type { Draft } from './drafts';
import { addLocalCopy, discardLocalCopy, removeRecord, saveDrafts } from './editing';
import { Ledger, type BookOptions, type BookState } from './ledger';
import type { QueuedEdit } from './queuedEdit';
import { dismissReceipt } from './receipts';
import type { Records } from './records';
import { refuse, rewind, settle, takePage } from './settling';

/** One set of records on this phone: a team's, or the user's own. Nothing here needs a network. */
export interface RecordBook {
  state: StoreApi<BookState>;
  records(): Records;
  /** Whether there is nothing to show until the first sync has ended. */
  isBlank(): boolean;

  /** Validates the drafts and saves them as one edit. Store their files first. */
  save(drafts: readonly Draft[]): Promise<void>;
  remove(target: RecordKey): Promise<void>;

  /** Shows a handed-over session until the server has it. Store its files first. */
  addLocalCopy(sessionId: string, drafts: readonly Draft[]): Promise<void>;
  /** Notes on the session stay queued, for when it reaches the server. */
  discardLocalCopy(sessionId: string): Promise<void>;
  /** For a refused import, this also removes its recording and the notes that wait for it. */
  dismissReceipt(sessionId: string): Promise<void>;

  // For sync.
  queue(): readonly QueuedEdit[];
  cursor(): number;
  takePage(page: ChangePage): Promise<void>;
  rewind(): Promise<void>;
  /** Notes how far a queued edit has come, unless it has been withdrawn meanwhile. */
  amend(editId: string, change: (edit: QueuedEdit) => Partial<QueuedEdit>): Promise<void>;
  /** Rolls a queued edit back, and tells the user why. */
  refuse(editId: string, message: string): Promise<void>;
  settle(): Promise<void>;
}

export async function openRecordBook(options: BookOptions): Promise<RecordBook> {
  const ledger = await Ledger.open(options);
  const { withLock, state } = ledger;
  const { copies, server, queue } = ledger.layers;

  return {
    state,
    records: () => state.getState().records,
    isBlank: () => server.isPartial && queue.items.length + copies.items.length === 0,

    save: (drafts) => withLock(() => saveDrafts(ledger, drafts)),
    remove: (target) => withLock(() => removeRecord(ledger, target)),

    addLocalCopy: (sessionId, drafts) => withLock(() => addLocalCopy(ledger, sessionId, drafts)),
    discardLocalCopy: (sessionId) => withLock(() => discardLocalCopy(ledger, sessionId)),
    dismissReceipt: (sessionId) => withLock(() => dismissReceipt(ledger, sessionId)),

    queue: () => queue.items,
    cursor: () => server.cursor,
    takePage: (page) => withLock(() => takePage(ledger, page)),
    rewind: () => withLock(() => rewind(ledger)),
    amend: (editId, change) => withLock(() => ledger.amendEdit(editId, change)),
    refuse: (editId, message) => withLock(() => refuse(ledger, editId, message)),
    settle: () => withLock(() => settle(ledger)),
  };
}

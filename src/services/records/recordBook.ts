import type { StoreApi } from 'zustand/vanilla';
import type { RecordKey } from '../../../domain/records/kinds';
import type { ChangePage } from '../../../domain/sync';
import type { Draft } from './drafts';
import { LayerStack, type BookOptions, type BookState } from './layers/layerStack';
import { addLocalCopy, discardLocalCopy } from './operations/handedOver';
import { dismissReceipt } from './operations/importReceipts';
import { refuse, rewind, settle, takePage } from './operations/serverAnswers';
import { removeRecord, saveDrafts } from './operations/userEdits';
import type { QueuedEdit } from './queuedEdit';
import type { Records } from './records';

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
  /** Stores a page of the server's changes. `settle` shows them. */
  takePage(page: ChangePage): Promise<void>;
  /** Starts reading the server's changes from the beginning again. */
  rewind(): Promise<void>;
  /** Notes how far a queued edit has come, unless it has been cancelled meanwhile. */
  amend(editId: string, change: (edit: QueuedEdit) => Partial<QueuedEdit>): Promise<void>;
  /** Rolls a queued edit back, and tells the user why. */
  refuse(editId: string, message: string): Promise<void>;
  /** Ends a sync: drops the edits whose result has been read, and shows what has come. */
  settle(): Promise<void>;
}

export async function openRecordBook(options: BookOptions): Promise<RecordBook> {
  const stack = await LayerStack.open(options);
  const { withLock, state } = stack;
  const { copies, server, queue } = stack.layers;

  return {
    state,
    records: () => state.getState().records,
    isBlank: () => server.isPartial && queue.items.length + copies.items.length === 0,

    save: (drafts) => withLock(() => saveDrafts(stack, drafts)),
    remove: (target) => withLock(() => removeRecord(stack, target)),

    addLocalCopy: (sessionId, drafts) => withLock(() => addLocalCopy(stack, sessionId, drafts)),
    discardLocalCopy: (sessionId) => withLock(() => discardLocalCopy(stack, sessionId)),
    dismissReceipt: (sessionId) => withLock(() => dismissReceipt(stack, sessionId)),

    queue: () => queue.items,
    cursor: () => server.cursor,
    takePage: (page) => withLock(() => takePage(stack, page)),
    rewind: () => withLock(() => rewind(stack)),
    amend: (editId, change) => withLock(() => stack.amendEdit(editId, change)),
    refuse: (editId, message) => withLock(() => refuse(stack, editId, message)),
    settle: () => withLock(() => settle(stack)),
  };
}

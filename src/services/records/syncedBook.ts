import type { RecordCalls } from '../api/recordCalls';
import type { RecordBook } from './recordBook';

/** A record book and its counterpart on the server. */
export interface SyncedBook {
  book: RecordBook;
  calls: RecordCalls;
  nowMs: () => number;
}

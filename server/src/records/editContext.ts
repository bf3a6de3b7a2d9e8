import type { EditOutcome } from '../../../domain/sync';
import type { Stores } from '../dependencies';
import type { Author } from './authorize';
import type { FileClaims } from './fileClaims';
import type { Scope } from './recordStores';
import type { StampSheet } from './stampSheet';

/** What the writes of one edit share, inside its transaction. */
export interface EditContext {
  stores: Stores;
  scope: Scope;
  author: Author;
  stamps: StampSheet;
  files: FileClaims;
}

/** Thrown to undo the edit's earlier writes and answer with this outcome. */
export class EditStopped extends Error {
  readonly outcome: EditOutcome;

  constructor(outcome: 'deleted' | 'waiting') {
    super(outcome);
    this.outcome = outcome;
  }
}

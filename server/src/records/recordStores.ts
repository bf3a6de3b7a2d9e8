import type { RecordKey, RecordKind, TaggedRecord } from '../../../domain/records/kinds';
import type { EditReply } from '../../../domain/sync';

/** Whose records: a team's, or one user's personal ones. Each has a change feed of its own. */
export interface Scope {
  type: 'team' | 'user';
  id: string;
}

export interface RecordStore {
  get(scope: Scope, kind: RecordKind, ids: string[]): Promise<TaggedRecord[]>;
  /** The records whose `field` holds one of `values`, each with the value that it holds. */
  listHolding(
    scope: Scope,
    kind: RecordKind,
    field: string,
    values: string[],
  ): Promise<{ id: string; value: unknown }[]>;
  put(scope: Scope, tagged: TaggedRecord): Promise<void>;
  clearField(scope: Scope, key: RecordKey, field: string): Promise<void>;
  remove(scope: Scope, kind: RecordKind, ids: string[]): Promise<void>;
}

/** When an edit was made, by the server's clock, and on which phone. */
export interface Origin {
  editedAt: Date;
  senderId: string | null;
}

/** The latest change to a record. It outlives the record, so that the feed holds deletions. */
export interface Stamp extends RecordKey, Origin {
  changeNumber: number;
  removed: boolean;
}

export interface FeedStore {
  /**
   * Takes the next change number, and locks the scope until the transaction ends. So numbers become
   * visible in order, and a cursor skips none. Undefined if the team or user is gone.
   */
  takeNumber(scope: Scope): Promise<number | undefined>;
  lastNumber(scope: Scope): Promise<number>;

  /** The stamps with these ids, of whatever kind. */
  getStamps(scope: Scope, ids: string[]): Promise<Stamp[]>;
  putStamps(scope: Scope, stamps: Stamp[]): Promise<void>;
  /** The first `count` stamps after a number, in order, and all that share the last one's number. */
  listStampsAfter(scope: Scope, changeNumber: number, count: number): Promise<Stamp[]>;

  getReply(scope: Scope, editId: string): Promise<EditReply | undefined>;
  putReply(scope: Scope, editId: string, reply: EditReply): Promise<void>;
}

import type { RecordKey, RecordKind, TaggedRecord } from '../../../domain/records/kinds';
import type { Role } from '../../../domain/roles';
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

/** A change number of a scope, with the role there of the user who asked. */
interface FeedPosition {
  number: number;
  /** Null among the user's personal records. */
  role: Role | null;
}

export interface FeedStore {
  /**
   * Takes the next change number, and locks the scope until the transaction ends. So numbers become
   * visible in order, and a cursor skips none. Undefined unless the user belongs to the scope.
   */
  takeNumber(scope: Scope, userId: string): Promise<FeedPosition | undefined>;
  /** Undefined unless the user belongs to the scope. */
  lastNumber(scope: Scope, userId: string): Promise<number | undefined>;

  /** The stamps with these ids, of whatever kind. */
  getStamps(scope: Scope, ids: string[]): Promise<Stamp[]>;
  putStamps(scope: Scope, stamps: Stamp[]): Promise<void>;
  /** The first `count` stamps after a number, in order, and all that share the last one's number. */
  listStampsAfter(scope: Scope, changeNumber: number, count: number): Promise<Stamp[]>;

  /** Stores the reply, unless the edit has one already. That one is then returned. */
  addReply(scope: Scope, editId: string, reply: EditReply): Promise<EditReply | undefined>;
  replaceReply(scope: Scope, editId: string, reply: EditReply): Promise<void>;
}

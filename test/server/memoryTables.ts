import type { TaggedRecord } from '../../domain/records/kinds';
import type { EditReply } from '../../domain/sync';
import type { Account, ResetCode, StoredSignIn } from '../../server/src/accounts/accountStores';
import type { Upload } from '../../server/src/files/fileStores';
import type { Stamp } from '../../server/src/records/recordStores';
import type { Membership, StoredTeam } from '../../server/src/teams/teamStore';

type UndoLog = (() => void)[];

/** Rows by key. Each change notes how to undo itself, which is what a transaction needs. */
class MemoryTable<Row> {
  private readonly rows = new Map<string, Row>();
  private readonly undoLog: UndoLog;

  constructor(undoLog: UndoLog) {
    this.undoLog = undoLog;
  }

  get(key: string): Row | undefined {
    return this.rows.get(key);
  }

  list(keyPrefix = ''): Row[] {
    return [...this.rows].filter(([key]) => key.startsWith(keyPrefix)).map(([, row]) => row);
  }

  set(key: string, row: Row): void {
    this.remember(key);
    this.rows.set(key, row);
  }

  remove(key: string): void {
    this.remember(key);
    this.rows.delete(key);
  }

  removeWhere(matches: (row: Row, key: string) => boolean): Row[] {
    const found = [...this.rows].filter(([key, row]) => matches(row, key));
    for (const [key] of found) this.remove(key);
    return found.map(([, row]) => row);
  }

  private remember(key: string): void {
    const row = this.rows.get(key);
    this.undoLog.push(() => (row === undefined ? this.rows.delete(key) : this.rows.set(key, row)));
  }
}

/** The in-memory stores' rows. The key of a row that a team or user owns starts with their id. */
export class MemoryTables {
  readonly undoLog: UndoLog = [];

  readonly accounts = new MemoryTable<Account>(this.undoLog);
  readonly signIns = new MemoryTable<StoredSignIn>(this.undoLog);
  readonly resetCodes = new MemoryTable<ResetCode>(this.undoLog);
  readonly teams = new MemoryTable<StoredTeam>(this.undoLog);
  readonly memberships = new MemoryTable<Membership>(this.undoLog);
  readonly uploads = new MemoryTable<Upload>(this.undoLog);
  readonly records = new MemoryTable<TaggedRecord>(this.undoLog);
  readonly stamps = new MemoryTable<Stamp>(this.undoLog);
  readonly replies = new MemoryTable<EditReply>(this.undoLog);
  readonly lastNumbers = new MemoryTable<number>(this.undoLog);

  /** Removes a team or a user with all that is theirs, as PostgreSQL's cascades do. */
  removeOwner(ownerId: string): void {
    for (const table of Object.values(this)) {
      if (table instanceof MemoryTable) table.removeWhere((_row, key) => key.startsWith(ownerId));
    }
    this.signIns.removeWhere(({ userId }) => userId === ownerId);
    this.memberships.removeWhere(({ userId }) => userId === ownerId);
  }
}

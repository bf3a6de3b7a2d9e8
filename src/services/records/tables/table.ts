import { group } from 'd3-array';

// Each new table copies its changes, so they are folded into the base before that costs much.
const MAX_CHANGES = 1000;

const NO_ROWS: readonly never[] = [];

/** By id: the new row, or null for a removal. */
export type RowChanges<Row> = ReadonlyMap<string, Row | null>;

type Index<Row> = Map<unknown, readonly Row[]>;

/** Rows and their indexes, shared by every table that is a few changes away from them. */
interface Base<Row> {
  rows: ReadonlyMap<string, Row>;
  indexes: Map<keyof Row, Index<Row>>;
}

/**
 * The records of one kind. It never changes: `with` gives a new table, which keeps its changes
 * beside the shared base, so that adding a lap neither copies nor re-indexes a season of them.
 */
export class Table<Row extends { id: string }> {
  private listed: readonly Row[] | null = null;
  private readonly changedGroups = new Map<keyof Row, Index<Row>>();

  private constructor(
    private readonly base: Base<Row>,
    private readonly changes: RowChanges<Row>,
  ) {}

  static of<Row extends { id: string }>(rows: ReadonlyMap<string, Row>): Table<Row> {
    return new Table({ rows, indexes: new Map() }, new Map());
  }

  get(id: string): Row | undefined {
    const changed = this.changes.get(id);
    return changed === null ? undefined : (changed ?? this.base.rows.get(id));
  }

  list(): readonly Row[] {
    this.listed ??= Array.from(this.merged().values());
    return this.listed;
  }

  where(field: keyof Row, value: unknown): readonly Row[] {
    const groups = this.changedGroups.get(field) ?? this.groupChangesBy(field);
    return groups.get(value) ?? this.whereInBase(field, value);
  }

  with(changes: RowChanges<Row>): Table<Row> {
    const all = new Map(this.changes);
    changes.forEach((row, id) => all.set(id, row));
    const table = new Table(this.base, all);
    return all.size > MAX_CHANGES ? Table.of(table.merged()) : table;
  }

  /** Whether `other` is the same base with the very same changes. */
  equals(other: Table<Row>): boolean {
    if (this === other) return true;
    if (this.base !== other.base || this.changes.size !== other.changes.size) return false;
    return [...this.changes].every(([id, row]) => other.changes.get(id) === row);
  }

  private merged(): ReadonlyMap<string, Row> {
    if (this.changes.size === 0) return this.base.rows;
    const rows = new Map(this.base.rows);
    this.changes.forEach((row, id) => (row ? rows.set(id, row) : rows.delete(id)));
    return rows;
  }

  private whereInBase(field: keyof Row, value: unknown): readonly Row[] {
    const { rows, indexes } = this.base;
    if (!indexes.has(field)) {
      const index = group(rows.values(), (row) => row[field]);
      indexes.set(field, index);
    }
    return indexes.get(field)?.get(value) ?? NO_ROWS;
  }

  /** The groups that a changed row has left or joined, as they are now. */
  private groupChangesBy(field: keyof Row): Index<Row> {
    const groups = new Map<unknown, Row[]>();
    const groupOf = ({ [field]: value }: Row): Row[] => {
      const rows =
        groups.get(value) ??
        this.whereInBase(field, value).filter(({ id }) => !this.changes.has(id));
      groups.set(value, rows);
      return rows;
    };

    this.changes.forEach((row, id) => {
      const before = this.base.rows.get(id);
      if (before) groupOf(before);
      if (row) groupOf(row).push(row);
    });
    this.changedGroups.set(field, groups);
    return groups;
  }
}

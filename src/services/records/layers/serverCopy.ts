import { group, sum } from 'd3-array';
import { RECORD_KINDS, type RecordKind } from '../../../../domain/records/kinds';
import type { ChangePage } from '../../../../domain/sync';
import type { JsonStore } from '../../storage/jsonStore';
import { Table } from '../tables/table';
import {
  changesByKind,
  emptyTables,
  tablesOf,
  withChanges,
  type Row,
  type Tables,
} from '../tables/tables';
import { StoragePages } from './storagePages';

/** Written after the pages that it counts, so it never claims more than the phone has. */
interface FeedPosition {
  cursor: number;
  pageCount: number;
  isPartial?: boolean;
}

/** The records as the server last told them, and how far its changes have been read. */
export class ServerCopy {
  tables: Tables = emptyTables();
  cursor = 0;
  /** True until the server's changes have been read to their end once. */
  isPartial = true;
  private readonly pagesByKind = new Map<RecordKind, StoragePages>();

  private constructor(private readonly jsonStore: JsonStore) {}

  /** A copy with a damaged or missing page opens empty, and the next sync fills it again. */
  static async open(jsonStore: JsonStore): Promise<ServerCopy> {
    const position = await jsonStore.read<FeedPosition>('position');
    const stored = await jsonStore.within('pages').entries<Row[]>();
    const readable = stored.flatMap(([name, rows]) => {
      const [kind, number] = name.split('/');
      return rows ? [{ kind, number: Number(number), rows }] : [];
    });

    const copy = new ServerCopy(jsonStore);
    if (!position || readable.length < Math.max(position.pageCount, stored.length)) {
      await jsonStore.wipe();
      return copy;
    }

    readable.sort((a, b) => a.number - b.number);
    const byKind = group(readable, (page) => page.kind);
    copy.tables = tablesOf((kind) => copy.restore(kind, byKind.get(kind) ?? []));
    copy.cursor = position.cursor;
    copy.isPartial = position.isPartial ?? false;
    return copy;
  }

  /** Stores the changes, and only then shows them. Taking the same ones twice does no harm. */
  async take({ changes, cursor, hasMore }: ChangePage): Promise<void> {
    const tables = withChanges(this.tables, changes);
    const changedPages: Record<string, Row[]> = {};
    for (const [kind, rows] of changesByKind(changes)) {
      const pages = this.pagesOf(kind);
      for (const page of new Set([...rows.keys()].map((id) => pages.place(id)))) {
        const rowsOnPage = pages.idsOn(page).map((id) => tables[kind].get(id));
        changedPages[`${kind}/${page}`] = rowsOnPage.filter((row) => row !== undefined);
      }
    }

    const pageCount = sum(RECORD_KINDS, (kind) => this.pagesOf(kind).count);
    const isPartial = this.isPartial && hasMore;
    await this.jsonStore.within('pages').write(changedPages);
    await this.jsonStore.write({
      position: { cursor, pageCount, isPartial } satisfies FeedPosition,
    });
    this.tables = tables;
    this.cursor = cursor;
    this.isPartial = isPartial;
  }

  private restore(kind: RecordKind, pages: { number: number; rows: Row[] }[]): Table<Row> {
    const rowsById = new Map<string, Row>();
    for (const { number, rows } of pages) {
      for (const row of rows) rowsById.set(row.id, row);
      const ids = rows.map((row) => row.id);
      this.pagesOf(kind).restore(number, ids);
    }
    return Table.of(rowsById);
  }

  private pagesOf(kind: RecordKind): StoragePages {
    const pages = this.pagesByKind.get(kind) ?? new StoragePages(kind);
    this.pagesByKind.set(kind, pages);
    return pages;
  }
}

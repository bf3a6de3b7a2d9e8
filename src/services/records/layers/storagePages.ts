import type { RecordKind } from '../../../../domain/records/kinds';

// A page is one stored value, so even the largest records of a kind must add up to a small one.
const DEFAULT_RECORDS_PER_PAGE = 25;
const RECORDS_PER_PAGE: Partial<Record<RecordKind, number>> = {
  layout: 1,
  lap: 100,
  lapValidity: 100,
};

/** Which page each record of one kind is stored on. New ones fill the last page; none moves. */
export class StoragePages {
  private readonly idsByPage: string[][] = [];
  private readonly pageById = new Map<string, number>();
  private readonly capacity: number;

  constructor(kind: RecordKind) {
    this.capacity = RECORDS_PER_PAGE[kind] ?? DEFAULT_RECORDS_PER_PAGE;
  }

  get count(): number {
    return this.idsByPage.length;
  }

  restore(page: number, ids: string[]): void {
    this.idsByPage[page] = ids;
    for (const id of ids) this.pageById.set(id, page);
  }

  /** The record's page, giving it one if it is new. */
  place(id: string): number {
    const known = this.pageById.get(id);
    if (known !== undefined) return known;

    const last = this.idsByPage.at(-1);
    if (last && last.length < this.capacity) last.push(id);
    else this.idsByPage.push([id]);
    this.pageById.set(id, this.count - 1);
    return this.count - 1;
  }

  idsOn(page: number): readonly string[] {
    return this.idsByPage[page];
  }
}

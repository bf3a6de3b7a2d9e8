import { RECORD_KINDS } from '../../../domain/records/kinds';
import type { Change, ChangePage } from '../../../domain/sync';
import type { Database, Stores } from '../dependencies';
import { notInScope } from './authorize';
import type { Scope, Stamp } from './recordStores';

// About 250 kB of laps, which a weak mobile signal still carries within the app's timeout.
const CHANGES_PER_PAGE = 1000;

/** A record has one stamp, so a page names it once and the order within the page is free. */
async function changesOf({ records }: Stores, scope: Scope, stamps: Stamp[]): Promise<Change[]> {
  const changes: Change[] = stamps
    .filter(({ removed }) => removed)
    .map(({ kind, id }) => ({ action: 'remove', kind, id }));

  for (const kind of RECORD_KINDS) {
    const ids = stamps.filter((stamp) => stamp.kind === kind && !stamp.removed).map(({ id }) => id);
    if (ids.length === 0) continue;
    for (const tagged of await records.get(scope, kind, ids)) {
      changes.push({ action: 'put', ...tagged });
    }
  }
  return changes;
}

/** All that one edit changed shares a change number, so no page ends inside an edit. */
export async function readChanges(
  database: Database,
  scope: Scope,
  userId: string,
  after: number,
): Promise<ChangePage> {
  const lastNumber = await database.feed.lastNumber(scope, userId);
  if (lastNumber === undefined) throw notInScope(scope);
  if (after >= lastNumber) return { changes: [], cursor: lastNumber, hasMore: false };

  return database.snapshot(async (stores) => {
    const stamps = await stores.feed.listStampsAfter(scope, after, CHANGES_PER_PAGE);
    const changes = await changesOf(stores, scope, stamps);

    const lastOfFullPage = stamps.at(CHANGES_PER_PAGE - 1);
    if (lastOfFullPage) return { changes, cursor: lastOfFullPage.changeNumber, hasMore: true };
    // An edit that changed nothing has a number but no stamp, and its sender waits for that number.
    const cursor = Math.max(lastNumber, stamps.at(-1)?.changeNumber ?? 0);
    return { changes, cursor, hasMore: false };
  });
}

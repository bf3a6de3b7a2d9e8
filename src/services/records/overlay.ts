import type { Write } from '../../../domain/sync';
import { recordsIn } from './keys';
import { removalFrom, withRecords, withRemoval, type Tables } from './tables';

/** What the tables will hold once the server has taken this edit. */
export async function withWrites(tables: Tables, writes: readonly Write[]): Promise<Tables> {
  // A deletion beats every edit, so an update never brings a record back.
  const puts = writes.filter(
    (write) => write.action !== 'update' || tables[write.kind].get(write.record.id),
  );
  let result = withRecords(tables, recordsIn(puts));

  for (const write of writes) {
    if (write.action !== 'remove') continue;
    const removal = await removalFrom(result, write);
    if (removal.blockedBy.length === 0) result = withRemoval(result, removal);
  }
  return result;
}

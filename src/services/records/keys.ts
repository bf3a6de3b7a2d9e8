import type { RecordKey, TaggedRecord } from '../../../domain/records/kinds';
import { linksOf } from '../../../domain/references';
import type { Write } from '../../../domain/sync';

export function targetOf(item: RecordKey | TaggedRecord): RecordKey {
  return { kind: item.kind, id: 'record' in item ? item.record.id : item.id };
}

/** Kind and id as one text, for sets. The id alone won't do: a run has its session's. */
export function keyOf(item: RecordKey | TaggedRecord): string {
  return `${item.kind}/${targetOf(item).id}`;
}

/** The records that these writes put, leaving out removals. */
export function recordsIn(writes: readonly Write[]): TaggedRecord[] {
  return writes.filter((write) => write.action !== 'remove');
}

/** The record that is written, and those that it points at. */
export function recordsNamedBy(write: Write): RecordKey[] {
  const links = write.action === 'remove' ? [] : linksOf(write);
  return [targetOf(write), ...links.map(({ target }) => target)];
}

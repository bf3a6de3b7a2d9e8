import type { RecordKind, TaggedRecord } from '../../../domain/records/kinds';

/**
 * Pairs a kind with a record that came from that kind's own schema or table. TypeScript can't
 * follow that the two belong together when the kind is a variable.
 */
export function tagRecord(kind: RecordKind, record: object): TaggedRecord {
  return { kind, record } as TaggedRecord;
}

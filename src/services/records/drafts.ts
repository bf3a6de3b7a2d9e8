import type { z } from 'zod';
import {
  PERSONAL_KINDS,
  RECORD_KINDS,
  recordSchemas,
  type RecordKind,
  type TaggedRecord,
} from '../../../domain/records/kinds';
import { runOf } from '../../../domain/records/session';
import type { Write } from '../../../domain/sync';
import { Failure } from '../../lib/errors';
import { keyOf } from './keys';
import type { Records } from './records';

/** A record to save. Fields that have a default may be left out. */
export type Draft = {
  [Kind in RecordKind]: { kind: Kind; record: z.input<(typeof recordSchemas)[Kind]> };
}[RecordKind];

export function isPersonal({ kind }: { kind: RecordKind }): boolean {
  return PERSONAL_KINDS.some((personalKind) => personalKind === kind);
}

export function validated({ kind, record }: Draft): TaggedRecord {
  const { data, error } = recordSchemas[kind].safeParse(record);
  if (error) {
    const [{ message, path }] = error.issues;
    throw new Failure('invalid', message, { field: path.join('.') });
  }
  return { kind, record: data } as TaggedRecord;
}

function withRun(tagged: TaggedRecord): TaggedRecord[] {
  if (tagged.kind !== 'session') return [tagged];
  return [tagged, { kind: 'run', record: runOf(tagged.record) }];
}

/** The writes that save these drafts, each after the records that it points at. */
export function writesFor(drafts: readonly Draft[], records: Records): Write[] {
  const all = drafts.map(validated).flatMap(withRun);
  const distinct = new Map(all.map((tagged) => [keyOf(tagged), tagged]));
  return [...distinct.values()]
    .sort((a, b) => RECORD_KINDS.indexOf(a.kind) - RECORD_KINDS.indexOf(b.kind))
    .map((tagged) => ({
      ...tagged,
      action: records.get(tagged.kind, tagged.record.id) ? 'update' : 'create',
    }));
}

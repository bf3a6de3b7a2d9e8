import type { RecordKind, RecordOf } from '../../../domain/records/kinds';

/**
 * What the screens show: the server's copy with this phone's unsent edits laid over it.
 * It never changes. An edit or a sync makes a new one.
 */
export interface Records {
  /** The same array for as long as no record of this kind changes. */
  list<Kind extends RecordKind>(kind: Kind): readonly RecordOf<Kind>[];
  get<Kind extends RecordKind>(kind: Kind, id: string | null): RecordOf<Kind> | undefined;
  /** The records whose `field` holds `value`, from an index, in no set order. */
  where<Kind extends RecordKind>(
    kind: Kind,
    field: keyof RecordOf<Kind> & string,
    value: string,
  ): readonly RecordOf<Kind>[];
  /** Whether the server has yet to confirm this record as it is shown. */
  isPending(kind: RecordKind, id: string): boolean;
  /** Whether the record was handed over by a team-mate and hasn't reached the server yet. */
  isLocalCopy(kind: RecordKind, id: string): boolean;
  /** What a new record may point at: the server might never get a local copy. */
  withoutCopies(): Records;
}

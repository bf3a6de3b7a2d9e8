import type { RecordKey, RecordKind } from './records/kinds';
import { REFERENCES, type Reference } from './references';

/** The ids of the `reference.from` records whose `reference.field` is one of `targetIds`. */
export type FindPointing = (reference: Reference, targetIds: string[]) => Promise<string[]>;

export interface Removal {
  /** The record itself and all that goes with it. */
  removed: RecordKey[];
  /** Records that stay, with this field set to null. */
  cleared: (RecordKey & { field: string })[];
  /** Records that still need something in `removed`. If there is one, nothing is removed. */
  blockedBy: RecordKey[];
}

/** What deleting a record takes with it. The phone and the server both follow this. */
export async function planRemoval(target: RecordKey, findPointing: FindPointing): Promise<Removal> {
  const removed = new Map<string, RecordKey>();
  const cleared: Removal['cleared'] = [];
  const blockedBy: RecordKey[] = [];

  async function remove(kind: RecordKind, ids: string[]): Promise<void> {
    if (ids.length === 0) return;
    for (const id of ids) removed.set(`${kind}/${id}`, { kind, id });

    for (const reference of REFERENCES.filter(({ to }) => to === kind)) {
      const { from, field, onRemove } = reference;
      const pointingIds = await findPointing(reference, ids);
      if (onRemove === 'remove') await remove(from, pointingIds);
      if (onRemove === 'clear')
        cleared.push(...pointingIds.map((id) => ({ kind: from, id, field })));
      if (onRemove === 'refuse') blockedBy.push(...pointingIds.map((id) => ({ kind: from, id })));
    }
  }

  await remove(target.kind, [target.id]);
  // Deleting a session says that the run shouldn't count. Deleting its driver or kart doesn't.
  if (target.kind === 'session') await remove('run', [target.id]);

  const stays = ({ kind, id }: RecordKey): boolean => !removed.has(`${kind}/${id}`);
  return {
    removed: [...removed.values()],
    cleared: cleared.filter(stays),
    blockedBy: blockedBy.filter(stays),
  };
}

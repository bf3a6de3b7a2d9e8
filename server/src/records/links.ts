import type { RecordKind, TaggedRecord } from '../../../domain/records/kinds';
import { linksOf } from '../../../domain/references';
import { Refusal } from '../http/refusal';
import { EditStopped } from './editContext';
import { KIND_NAMES } from './kindNames';
import type { StampSheet } from './stampSheet';
import { tagRecord } from './tagRecord';

/** A session is handed from phone to phone, so edits to it can arrive before it does. */
export function mayArriveLater(kind: RecordKind): boolean {
  return kind === 'session' || kind === 'lap' || kind === 'run';
}

/** Checks what the record points at. Links to deleted records end as the deletion would leave them. */
export function resolveLinks(stamps: StampSheet, tagged: TaggedRecord): TaggedRecord {
  const links = linksOf(tagged);
  const cleared: Record<string, null> = {};

  for (const { reference, target } of links) {
    if (stamps.stateOf(target) !== 'removed' || reference.onRemove === 'keep') continue;
    if (reference.onRemove !== 'clear') throw new EditStopped('deleted');
    cleared[reference.field] = null;
  }

  for (const { reference, target } of links) {
    if (stamps.stateOf(target) !== 'unknown') continue;
    if (mayArriveLater(target.kind)) throw new EditStopped('waiting');
    const message = `This needs ${KIND_NAMES[target.kind]} that the team doesn’t have.`;
    throw new Refusal(400, message, reference.field);
  }

  return tagRecord(tagged.kind, { ...tagged.record, ...cleared });
}

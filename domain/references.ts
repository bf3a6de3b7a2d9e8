import { isBundledCircuitId } from './records/circuit';
import type { RecordKey, TaggedRecord, TeamKind } from './records/kinds';

/** A field of one kind of record that holds the id of another. */
export interface Reference {
  from: TeamKind;
  field: string;
  to: TeamKind;
  /** What becomes of the pointing record when its target is removed. */
  onRemove: 'remove' | 'clear' | 'refuse' | 'keep';
}

export const REFERENCES: readonly Reference[] = [
  { from: 'setup', field: 'vehicleId', to: 'vehicle', onRemove: 'remove' },
  { from: 'setup', field: 'tyreSetId', to: 'equipment', onRemove: 'keep' },
  { from: 'serviceRecord', field: 'vehicleId', to: 'vehicle', onRemove: 'remove' },
  { from: 'serviceRecord', field: 'engineId', to: 'engine', onRemove: 'remove' },
  { from: 'logger', field: 'lastDriverId', to: 'driver', onRemove: 'clear' },
  { from: 'logger', field: 'lastVehicleId', to: 'vehicle', onRemove: 'clear' },
  { from: 'logger', field: 'lastEngineId', to: 'engine', onRemove: 'clear' },
  { from: 'layout', field: 'circuitId', to: 'circuit', onRemove: 'remove' },
  { from: 'session', field: 'driverId', to: 'driver', onRemove: 'remove' },
  { from: 'session', field: 'vehicleId', to: 'vehicle', onRemove: 'remove' },
  { from: 'session', field: 'engineId', to: 'engine', onRemove: 'clear' },
  { from: 'session', field: 'loggerId', to: 'logger', onRemove: 'clear' },
  { from: 'session', field: 'circuitId', to: 'circuit', onRemove: 'refuse' },
  { from: 'session', field: 'layoutId', to: 'layout', onRemove: 'refuse' },
  { from: 'session', field: 'setupId', to: 'setup', onRemove: 'refuse' },
  { from: 'lap', field: 'sessionId', to: 'session', onRemove: 'remove' },
  { from: 'lapValidity', field: 'id', to: 'lap', onRemove: 'remove' },
  { from: 'run', field: 'vehicleId', to: 'vehicle', onRemove: 'clear' },
  { from: 'run', field: 'engineId', to: 'engine', onRemove: 'clear' },
  { from: 'conditions', field: 'id', to: 'session', onRemove: 'remove' },
  { from: 'note', field: 'sessionId', to: 'session', onRemove: 'remove' },
  { from: 'note', field: 'lapId', to: 'lap', onRemove: 'clear' },
  { from: 'fileAsset', field: 'ownerId', to: 'vehicle', onRemove: 'remove' },
  { from: 'fileAsset', field: 'ownerId', to: 'engine', onRemove: 'remove' },
  { from: 'fileAsset', field: 'ownerId', to: 'serviceRecord', onRemove: 'remove' },
  { from: 'fileAsset', field: 'ownerId', to: 'session', onRemove: 'remove' },
];

export interface Link {
  reference: Reference;
  target: RecordKey;
}

/** The records that this one points at. */
export function linksOf(tagged: TaggedRecord): Link[] {
  const fields: Record<string, unknown> = tagged.record;
  return REFERENCES.flatMap((reference) => {
    const id = fields[reference.field];
    if (reference.from !== tagged.kind || typeof id !== 'string') return [];
    if (reference.to === 'circuit' && isBundledCircuitId(id)) return [];
    if (tagged.kind === 'fileAsset' && tagged.record.ownerType !== reference.to) return [];
    return [{ reference, target: { kind: reference.to, id } }];
  });
}

/** The stored file that belongs to this record, and goes when it goes. */
export function storageKeyOf({ kind, record }: TaggedRecord): string | null {
  if (kind === 'session') return record.rawKey;
  if (kind === 'lap') return record.sampleKey;
  if (kind === 'fileAsset') return record.storageKey;
  return null;
}

export function storageKeysOf(records: readonly TaggedRecord[]): string[] {
  return records.map(storageKeyOf).filter((storageKey) => storageKey !== null);
}

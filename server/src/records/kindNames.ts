import type { RecordKind } from '../../../domain/records/kinds';

/** What refusals call each kind of record. */
export const KIND_NAMES: Record<RecordKind, string> = {
  driver: 'a driver',
  vehicle: 'a kart',
  engine: 'an engine',
  equipment: 'equipment',
  setup: 'a setup',
  serviceRecord: 'a service record',
  logger: 'a logger',
  circuit: 'a circuit',
  layout: 'a layout',
  session: 'a session',
  lap: 'a lap',
  lapValidity: 'a lap’s validity',
  run: 'a run',
  conditions: 'a session’s conditions',
  note: 'a note',
  fileAsset: 'a file',
  preferences: 'a setting',
  favorite: 'a favourite',
  savedView: 'a view',
};

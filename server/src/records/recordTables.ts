import type { RecordKind, RecordOf } from '../../../domain/records/kinds';
import { circuits, layouts } from '../database/tables/circuits';
import { fileAssets } from '../database/tables/fileAssets';
import {
  drivers,
  engines,
  equipment,
  loggers,
  serviceRecords,
  vehicles,
} from '../database/tables/garage';
import { favorites, preferences, savedViews } from '../database/tables/personal';
import type { RecordTable } from '../database/tables/recordKeys';
import {
  conditions,
  laps,
  lapValidities,
  notes,
  runs,
  sessions,
} from '../database/tables/sessions';
import { setups } from '../database/tables/setups';

/** The `satisfies` fails when a record has a field that its table lacks. */
export const RECORD_TABLES: Record<RecordKind, RecordTable> = {
  driver: drivers,
  vehicle: vehicles,
  engine: engines,
  equipment,
  setup: setups,
  serviceRecord: serviceRecords,
  logger: loggers,
  circuit: circuits,
  layout: layouts,
  session: sessions,
  lap: laps,
  lapValidity: lapValidities,
  run: runs,
  conditions,
  note: notes,
  fileAsset: fileAssets,
  preferences,
  favorite: favorites,
  savedView: savedViews,
} satisfies { [Kind in RecordKind]: { $inferSelect: RecordOf<Kind> } };

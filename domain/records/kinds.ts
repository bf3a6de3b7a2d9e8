import type { z } from 'zod';
import { customCircuitSchema, layoutSchema } from './circuit';
import { driverSchema } from './driver';
import { fileAssetSchema } from './fileAsset';
import { engineSchema, equipmentSchema, serviceRecordSchema, vehicleSchema } from './garage';
import { loggerSchema } from './logger';
import { favoriteSchema, preferencesSchema, savedViewSchema } from './personal';
import {
  conditionsSchema,
  lapSchema,
  lapValiditySchema,
  noteSchema,
  runSchema,
  sessionSchema,
} from './session';
import { setupSchema } from './setup';

/** Shared by a team. A kind comes after the kinds that it points at. */
export const TEAM_KINDS = [
  'driver',
  'vehicle',
  'engine',
  'equipment',
  'setup',
  'serviceRecord',
  'logger',
  'circuit',
  'layout',
  'session',
  'lap',
  'lapValidity',
  'run',
  'conditions',
  'note',
  'fileAsset',
] as const;
export type TeamKind = (typeof TEAM_KINDS)[number];

/** Synced only to the user who made them. */
export const PERSONAL_KINDS = ['preferences', 'favorite', 'savedView'] as const;
type PersonalKind = (typeof PERSONAL_KINDS)[number];

export const RECORD_KINDS = [...TEAM_KINDS, ...PERSONAL_KINDS] as const;
export type RecordKind = TeamKind | PersonalKind;

export const recordSchemas = {
  driver: driverSchema,
  vehicle: vehicleSchema,
  engine: engineSchema,
  equipment: equipmentSchema,
  setup: setupSchema,
  serviceRecord: serviceRecordSchema,
  logger: loggerSchema,
  circuit: customCircuitSchema,
  layout: layoutSchema,
  session: sessionSchema,
  lap: lapSchema,
  lapValidity: lapValiditySchema,
  run: runSchema,
  conditions: conditionsSchema,
  note: noteSchema,
  fileAsset: fileAssetSchema,
  preferences: preferencesSchema,
  favorite: favoriteSchema,
  savedView: savedViewSchema,
} satisfies Record<RecordKind, z.ZodType>;

export type RecordOf<Kind extends RecordKind> = z.infer<(typeof recordSchemas)[Kind]>;

/** A record together with its kind, so that checking `kind` narrows `record`. */
export type TaggedRecord = {
  [Kind in RecordKind]: { kind: Kind; record: RecordOf<Kind> };
}[RecordKind];

export interface RecordKey {
  kind: RecordKind;
  id: string;
}

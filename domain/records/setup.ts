import { z } from 'zod';
import {
  decimalBetween,
  idSchema,
  integerBetween,
  notesSchema,
  optional,
  text,
  timestampSchema,
  tyrePressureSchema,
} from '../fields';

const GEARING_PATTERN = /^([1-9]\d?\/[1-9]\d{1,2})?$/;

const gearingSchema = z
  .string()
  .overwrite((typed) =>
    typed
      .split('/')
      .map((teeth) => teeth.trim())
      .join('/'),
  )
  .regex(GEARING_PATTERN, 'Enter front and rear teeth, such as 11/82')
  .default('');

const settingSchema = text(60).default('');

/** One version of a kart's setup. It never changes: every save is a new version. */
export const setupSchema = z.object({
  id: idSchema,
  vehicleId: idSchema,
  /** Null until the server has numbered it. */
  version: optional(integerBetween(1, 1_000_000)),
  createdAt: timestampSchema,
  createdBy: idSchema,
  createdByName: text(60),

  frontWidthMm: optional(integerBetween(500, 1600, 'mm')),
  rearWidthMm: optional(integerBetween(500, 1600, 'mm')),
  rideHeight: settingSchema,
  camberDeg: optional(decimalBetween(-10, 10, 'degrees')),
  casterDeg: optional(decimalBetween(-30, 30, 'degrees')),
  tyrePressureFrontBar: optional(tyrePressureSchema),
  tyrePressureRearBar: optional(tyrePressureSchema),
  gearing: gearingSchema,
  carb: settingSchema,
  notes: notesSchema,

  toeMm: optional(decimalBetween(-20, 20, 'mm')),
  axle: settingSchema,
  frontHubs: settingSchema,
  rearHubs: settingSchema,
  torsionBars: settingSchema,
  seatPosition: settingSchema,
  ballastKg: optional(decimalBetween(0, 100, 'kg')),
  mainJet: settingSchema,
  needle: settingSchema,
  plug: settingSchema,
  tyreSetId: optional(idSchema),
});
export type Setup = z.infer<typeof setupSchema>;

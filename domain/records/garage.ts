import { z } from 'zod';
import {
  decimalBetween,
  idSchema,
  integerBetween,
  notesSchema,
  optional,
  requiredText,
  text,
  timestampSchema,
} from '../fields';

/** A kart. */
export const vehicleSchema = z.object({
  id: idSchema,
  name: requiredText(60, 'Enter a name for the kart'),
  chassis: text(60).default(''),
  year: optional(integerBetween(1950, 2100)),
  hasGearbox: z.boolean().default(false),
  /** A retired kart keeps its sessions but is no longer offered for new ones. */
  retired: z.boolean().default(false),
  notes: notesSchema,
});
export type Vehicle = z.infer<typeof vehicleSchema>;

export const engineSchema = z.object({
  id: idSchema,
  model: requiredText(60, 'Enter the engine’s model'),
  serial: text(60).default(''),
  /** The reading entered at `hoursReadAt`. Runs that start after it add to it. */
  hours: decimalBetween(0, 10_000).default(0),
  hoursReadAt: timestampSchema,
});
export type Engine = z.infer<typeof engineSchema>;

export const equipmentSchema = z.object({
  id: idSchema,
  kind: requiredText(40, 'Say what kind of equipment it is'),
  name: requiredText(60, 'Enter a name'),
  notes: notesSchema,
});
export type Equipment = z.infer<typeof equipmentSchema>;

export const serviceRecordSchema = z
  .object({
    id: idSchema,
    vehicleId: optional(idSchema),
    engineId: optional(idSchema),
    doneAt: timestampSchema,
    item: requiredText(60, 'Say what was serviced'),
    dueEveryHours: optional(decimalBetween(0.1, 1000, 'hours')),
    dueEverySessions: optional(integerBetween(1, 1000, 'sessions')),
    notes: notesSchema,
  })
  .refine((record) => (record.vehicleId === null) !== (record.engineId === null), {
    path: ['vehicleId'],
    error: 'Choose either a kart or an engine',
  });
export type ServiceRecord = z.infer<typeof serviceRecordSchema>;

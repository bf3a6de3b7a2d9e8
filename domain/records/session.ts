import { z } from 'zod';
import {
  decimalBetween,
  idSchema,
  integerBetween,
  optional,
  requiredText,
  text,
  timestampSchema,
  tyrePressureSchema,
} from '../fields';
import { circuitIdSchema } from './circuit';

const WEEK_MS = 7 * 24 * 60 * 60 * 1000;
const millisecondsSchema = integerBetween(0, WEEK_MS, 'ms');

export const sessionSchema = z.object({
  id: idSchema,
  driverId: idSchema,
  vehicleId: idSchema,
  engineId: optional(idSchema),
  circuitId: circuitIdSchema,
  /** Null when no lap with GPS shows which course was driven. */
  layoutId: optional(idSchema),
  setupId: idSchema,
  loggerId: optional(idSchema),
  startedAt: timestampSchema,
  durationMs: millisecondsSchema,
  fileName: requiredText(255, 'The recording needs a name'),
  /** The file's name and date, because loggers reuse names. */
  sourceFile: requiredText(320, 'The recording needs a source'),
  rawKey: idSchema,
});
export type Session = z.infer<typeof sessionSchema>;

export const lapSchema = z.object({
  id: idSchema,
  sessionId: idSchema,
  number: integerBetween(0, 100_000),
  kind: z.enum(['out', 'full', 'in']),
  timeMs: millisecondsSchema,
  /** As judged at import. A `lapValidity` record overrides it. */
  valid: z.boolean(),
  invalidReason: optional(z.enum(['out', 'in', 'slow', 'cut'])),
  sampleKey: optional(idSchema),
});
export type Lap = z.infer<typeof lapSchema>;

/** A member's own verdict on a lap. It has the lap's id. */
export const lapValiditySchema = z.object({ id: idSchema, valid: z.boolean() });
export type LapValidity = z.infer<typeof lapValiditySchema>;

/** Running time for service. It has the session's id, and outlives its driver and kart. */
export const runSchema = z.object({
  id: idSchema,
  vehicleId: optional(idSchema),
  engineId: optional(idSchema),
  startedAt: timestampSchema,
  durationMs: millisecondsSchema,
});
export type Run = z.infer<typeof runSchema>;

export function runOf({ id, vehicleId, engineId, startedAt, durationMs }: Session): Run {
  return { id, vehicleId, engineId, startedAt, durationMs };
}

/** What the day was like. It has the session's id. */
export const conditionsSchema = z.object({
  id: idSchema,
  purpose: optional(z.enum(['practice', 'qualifying', 'heat', 'final'])),
  surface: optional(z.enum(['dry', 'damp', 'wet'])),
  airTemperatureC: optional(decimalBetween(-30, 60, '°C')),
  hotPressureFrontBar: optional(tyrePressureSchema),
  hotPressureRearBar: optional(tyrePressureSchema),
});
export type Conditions = z.infer<typeof conditionsSchema>;

export const noteSchema = z.object({
  id: idSchema,
  sessionId: idSchema,
  lapId: optional(idSchema),
  authorId: idSchema,
  /** Kept here so that the note still has a name after its author leaves. */
  authorName: text(60),
  createdAt: timestampSchema,
  text: requiredText(4000, 'Write the note first'),
});
export type Note = z.infer<typeof noteSchema>;

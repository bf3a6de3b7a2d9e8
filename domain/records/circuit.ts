import { z } from 'zod';
import { idSchema, integerBetween, optional, requiredText, text, timestampSchema } from '../fields';

const BUNDLED_CIRCUIT_ID = /^osm-(node|way|relation)-\d{1,15}$/;

/** Bundled circuits ship with the app and have no record. Custom ones are records with a UUID. */
export function isBundledCircuitId(circuitId: string): boolean {
  return BUNDLED_CIRCUIT_ID.test(circuitId);
}

export const circuitIdSchema = z.union(
  [idSchema, z.string().regex(BUNDLED_CIRCUIT_ID)],
  'Choose a circuit',
);

const latitudeSchema = z.number().min(-90).max(90);
const longitudeSchema = z.number().min(-180).max(180);

const positionSchema = z.object({ lat: latitudeSchema, lon: longitudeSchema });
export type Position = z.infer<typeof positionSchema>;

/** `heading` is the driving direction, in degrees clockwise from north. */
const startLineSchema = positionSchema.extend({ heading: z.number().min(0).max(360) });
export type StartLine = z.infer<typeof startLineSchema>;

const cornerSchema = positionSchema.extend({ n: integerBetween(1, 200) });
export type Corner = z.infer<typeof cornerSchema>;

/** A closed loop of `[lat, lon]`. The last point joins the first. */
const loopSchema = z
  .array(z.tuple([latitudeSchema, longitudeSchema]))
  .min(3)
  .max(2000);
export type Loop = z.infer<typeof loopSchema>;

/** One way round a venue. `path` begins on the start line and runs in the driving direction. */
const courseSchema = z.object({
  path: loopSchema,
  lengthM: integerBetween(1, 100_000),
  startLine: startLineSchema,
  corners: z.array(cornerSchema).max(200),
});
export type Course = z.infer<typeof courseSchema>;

/** A venue that the bundled list lacks. Its shape is in its layouts. */
export const customCircuitSchema = z.object({
  id: idSchema,
  name: requiredText(80, 'Enter the circuit’s name'),
  country: optional(z.string().regex(/^[A-Z]{2}$/, 'Choose a country')),
  region: text(80).default(''),
  /** Null for a track that is known only from recordings without GPS. */
  centre: optional(positionSchema),
});
export type CustomCircuit = z.infer<typeof customCircuitSchema>;

/** A course that the team drives at a circuit. */
export const layoutSchema = courseSchema.extend({
  id: idSchema,
  circuitId: circuitIdSchema,
  name: text(60).default(''),
  createdAt: timestampSchema,
});
export type Layout = z.infer<typeof layoutSchema>;

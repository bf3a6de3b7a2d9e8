import { z } from 'zod';

const positionSchema = z.object({ lat: z.number(), lon: z.number() });

const factSchema = z.object({
  osmId: z.string().regex(/^(node|way|relation)\/\d+$/),
  name: z.string().trim().min(1),
  country: z.string().regex(/^[A-Z]{2}$/),
  region: z.string(),
  centre: positionSchema,
  lengthM: z.int().positive().nullable(),
  outline: z
    .array(z.tuple([z.number(), z.number()]))
    .min(4)
    .nullable(),
  directionKnown: z.boolean(),
  startLine: positionSchema.extend({ heading: z.number() }).nullable(),
});
export type CircuitFacts = z.infer<typeof factSchema>;

export const factsFileSchema = z.array(factSchema);

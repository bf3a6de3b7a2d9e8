import { readFileSync } from 'node:fs';
import { z } from 'zod';
import { bundledCircuits } from '../../src/circuits/bundledCircuits';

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

export function readFacts(file: string): CircuitFacts[] {
  return z.array(factSchema).parse(JSON.parse(readFileSync(file, 'utf8')));
}

/** The facts that the bundled list holds, from which its corners can be worked out afresh. */
export function bundledFacts(): CircuitFacts[] {
  return bundledCircuits().map((circuit) => {
    const osmId = circuit.id.replace(/^osm-(\w+)-/, '$1/');
    const shape = circuit.shape() ?? { outline: null, directionKnown: false, startLine: null };
    return factSchema.parse({ ...circuit, ...shape, osmId });
  });
}

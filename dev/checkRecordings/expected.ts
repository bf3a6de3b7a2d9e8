import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { z } from 'zod';

/** What is known of a recording without the app. Null stands for "the file doesn't say". */
const expectedSchema = z.object({
  /** The full laps as the logger timed them. */
  laps_ms: z.array(z.number()).nullable(),
  resolution_ms: z.number().nullable(),
  top_speed_kmh: z.number().nullable(),
  max_rpm: z.number().nullable(),
  start_line: z.object({ lat: z.number(), lon: z.number(), heading: z.number() }).nullable(),
  /** Why the figures are incomplete. With one, `laps_ms` may be any unbroken run of the laps. */
  caveat: z.string().optional(),
});
export type Expected = z.infer<typeof expectedSchema>;

/** What a check saw, and what was wrong with it. */
export interface Outcome {
  summary: string;
  faults: string[];
}

/** The expectations by file name, which is relative to the folder. */
export function readExpected(folder: string): Record<string, Expected> {
  const json: unknown = JSON.parse(readFileSync(join(folder, 'expected.json'), 'utf8'));
  return z.object({ files: z.record(z.string(), expectedSchema) }).parse(json).files;
}

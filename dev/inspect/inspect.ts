import { parseArgs } from 'node:util';
import { Failure } from '../../src/lib/errors';
import { describeComparison } from './describeComparison';
import { describeRun } from './describeRun';
import { readRun } from './readRun';

const USAGE =
  'Usage: npm run -s inspect -- FILE [--gps-laps] [--lap N [--reference FILE] --reference-lap M]';

const OPTIONS = {
  'gps-laps': { type: 'boolean' },
  lap: { type: 'string' },
  reference: { type: 'string' },
  'reference-lap': { type: 'string' },
} as const;

interface Request {
  positionals: string[];
  values: { 'gps-laps'?: boolean; lap?: string; reference?: string; 'reference-lap'?: string };
}

function parseRequest(args: string[]): Request {
  try {
    return parseArgs({ args, options: OPTIONS, allowPositionals: true });
  } catch (cause) {
    throw new Failure('invalid', USAGE, { cause });
  }
}

function lapNumber(typed = ''): number {
  if (!/^\d+$/.test(typed)) throw new Failure('invalid', USAGE);
  return Number(typed);
}

/** What the app makes of one recording, or of one of its laps against a reference lap. */
export async function inspect(args: string[]): Promise<object> {
  const { positionals: files, values } = parseRequest(args);
  const { 'gps-laps': byGps, lap, reference, 'reference-lap': referenceLap } = values;
  if (files.length !== 1) throw new Failure('invalid', USAGE);

  const startMs = performance.now();
  const run = await readRun(files[0], byGps);
  if (!lap && !reference && !referenceLap) return describeRun(run, performance.now() - startMs);

  return describeComparison(
    { number: lapNumber(lap), run },
    { number: lapNumber(referenceLap), run: reference ? await readRun(reference, byGps) : run },
  );
}

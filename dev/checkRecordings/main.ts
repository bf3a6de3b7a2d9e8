import { existsSync, readFileSync } from 'node:fs';
import { basename, join } from 'node:path';
import { readRecording } from '../../src/telemetry/formats/readRecording';
import { findLaps } from '../../src/telemetry/laps/findLaps';
import { neverPause } from '../../src/telemetry/pause';
import { checkCaptures } from './captures';
import { checkComparisons } from './comparisons/checkComparisons';
import { readExpected, type Expected, type Outcome } from './expected';
import { checkGpsTiming, checkPathAlone, gpsTimingErrorsMs } from './gpsTiming';
import { checkLoggerFigures } from './loggerFigures';
import { checkStoredSamples } from './storedSamples';

function report(subject: string, outcomes: Outcome[]): void {
  const faults = outcomes.flatMap((outcome) => outcome.faults);
  const summaries = outcomes.map(({ summary }) => summary);
  const verdict = faults.length === 0 ? 'ok  ' : 'MISS';
  console.log(`${verdict} ${subject.padEnd(48)} ${[...summaries, ...faults].join('; ')}`);
  if (faults.length > 0) process.exitCode = 1;
}

function reportFaults(subject: string, faults: string[]): void {
  report(subject, [{ summary: faults.length === 0 ? 'passed' : 'failed', faults }]);
}

/** Reports on one file, and returns the errors of timing its laps by GPS. */
async function checkFile(folder: string, name: string, expected: Expected): Promise<number[]> {
  try {
    const bytes = new Uint8Array(readFileSync(join(folder, name)));
    const recording = await readRecording({ name: basename(name), bytes }, neverPause);
    const found = await findLaps(recording, {}, neverPause);
    report(name, [
      checkLoggerFigures(recording, found, expected),
      await checkStoredSamples(recording, found),
      await checkPathAlone(recording, found),
    ]);
    return await gpsTimingErrorsMs(recording, found);
  } catch (error) {
    reportFaults(name, [String(error)]);
    return [];
  }
}

async function main(folder: string | undefined): Promise<void> {
  if (!folder || !existsSync(join(folder, 'expected.json'))) {
    console.error('Name a folder that holds an expected.json: npm run check:recordings -- FOLDER');
    process.exitCode = 1;
    return;
  }
  const files = readExpected(folder);
  const errorsMs: number[] = [];
  for (const [name, expected] of Object.entries(files)) {
    errorsMs.push(...(await checkFile(folder, name, expected)));
  }
  report('Timing by GPS', [checkGpsTiming(errorsMs)]);
  reportFaults('Comparisons', await checkComparisons(folder, Object.keys(files)));

  const captures = join(folder, '..', 'logger-captures');
  if (existsSync(captures)) reportFaults('Logger captures', await checkCaptures(captures));
}

void main(process.argv[2]);

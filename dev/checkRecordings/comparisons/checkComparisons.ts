import { join } from 'node:path';
import { group } from 'd3-array';
import type { Course } from '../../../domain/records/circuit';
import { coursesMatch } from '../../../src/telemetry/layouts/matchCourses';
import { readRun, type SampledLap } from '../../inspect/readRun';
import { measureAlignment } from './alignment';
import { plantedLossVerdicts } from './debrief';
import { worst, type Measure } from './measure';
import { measureTwoRuns } from './twoRuns';

/** Now and then a planted loss really does look like another, such as braking like a slow entry. */
const LEAST_NAMED_SHARE = 0.98;

interface LappedRun {
  name: string;
  course: Course;
  validLaps: SampledLap[];
}

interface Subject {
  name: string;
  measure: () => Measure[];
}

async function lappedRuns(folder: string, names: string[]): Promise<LappedRun[]> {
  const runs: LappedRun[] = [];
  for (const name of names) {
    // A file that can't be read has already been reported by its own check.
    const run = await readRun(join(folder, name)).catch(() => null);
    if (run?.course) runs.push({ name, course: run.course, validLaps: run.validLaps });
  }
  return runs;
}

/** Each run by itself, and with each later run on the same layout. */
function subjectsOf(runs: LappedRun[]): Subject[] {
  return runs.flatMap(({ name, course, validLaps }, index) => [
    { name, measure: () => measureAlignment(course, validLaps) },
    ...runs
      .slice(index + 1)
      .filter((other) => coursesMatch(course, other.course))
      .map((other) => ({
        name: `${other.name} against ${name}`,
        measure: () => measureTwoRuns(course, validLaps[0], other.validLaps),
      })),
  ]);
}

function checkAlignment(runs: LappedRun[]): string[] {
  const faults: string[] = [];
  const measures = subjectsOf(runs).flatMap(({ name, measure }) => {
    try {
      return measure().map((each) => ({ ...each, name }));
    } catch (error) {
      faults.push(`${name}: ${String(error)}`);
      return [];
    }
  });

  for (const [what, cases] of group(measures, (each) => each.what)) {
    const value = worst(cases.map((each) => each.value));
    console.log(`     ${what}: at most ${value.toFixed(1)} in ${cases.length} cases`);
  }
  const misses = measures.filter(({ value, atMost }) => Number.isNaN(value) || value > atMost);
  return [
    ...faults,
    ...misses.map(({ name, what, value }) => `${name}: ${what}: ${value.toFixed(1)}`),
  ];
}

function checkDebriefs(runs: LappedRun[]): string[] {
  const verdicts = runs.flatMap(({ course, validLaps }) => plantedLossVerdicts(course, validLaps));
  const named = verdicts.filter(Boolean).length;
  const summary = `the debrief names ${named} of ${verdicts.length} planted losses`;
  console.log(`     ${summary}`);
  return named >= LEAST_NAMED_SHARE * verdicts.length ? [] : [summary];
}

/** Prints how exactly the folder's laps compare, and returns the faults. */
export async function checkComparisons(folder: string, names: string[]): Promise<string[]> {
  const runs = await lappedRuns(folder, names);
  const faults = checkAlignment(runs);
  return faults.length > 0 ? faults : checkDebriefs(runs);
}

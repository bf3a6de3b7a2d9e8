import { greatest } from 'd3-array';
import { simulateRun } from '../../../../dev/simulator/simulateRun';
import { sampleLap } from '../../laps/sampleLap';
import { courseFromLap } from '../../layouts/course';
import { baselineOf } from '../compareLaps';

/** The samples of a run's laps, by lap number: the out-lap, the full laps, the in-lap. */
export function simulateLaps(plan = {}) {
  const run = simulateRun({ lapTimesMs: [52_310], ...plan });
  return Promise.all(run.loggerLaps.map((lap) => sampleLap(run, lap)));
}

/** A lap of 52.310 s, the course that it drove, and its corner with the hardest braking. */
export async function simulateBaseline(plan = {}) {
  const [, samples] = await simulateLaps(plan);
  const course = courseFromLap(samples);
  const baseline = baselineOf(course, samples);
  const roomy = baseline.reference.corners.filter(({ apexM, toM }) => toM - apexM >= 40);
  const hairpin = greatest(roomy, ({ entryKmh, apexKmh }) => entryKmh - apexKmh);
  return { samples, course, baseline, reference: baseline.reference, hairpin };
}

export function withChannel(samples, info, valueAt) {
  const values = Float32Array.from(samples.timeMs, (_, row) => valueAt(row));
  return { ...samples, channels: [{ ...info, values }] };
}

/** The lap made of these rows of it, which may leave some out or repeat them. */
export function fromRows({ channels, ...columns }, rows) {
  const picked = Object.entries(columns).map(([name, values]) => [
    name,
    values.constructor.from(rows, (row) => values[row]),
  ]);
  return { ...Object.fromEntries(picked), channels: [] };
}

export function withGpsGap(samples, fromM, toM) {
  const isOutside = (row) => samples.distanceM[row] < fromM || samples.distanceM[row] > toM;
  return fromRows(samples, [...samples.timeMs.keys()].filter(isOutside));
}

export const largest = (values) => Math.max(...Array.from(values, Math.abs));

import { range, sum } from 'd3-array';
import type { Course } from '../../../domain/records/circuit';
import {
  baselineOf,
  compareLap,
  type Baseline,
} from '../../../src/telemetry/comparison/compareLaps';
import type { SampledLap } from '../../inspect/readRun';
import { moved, withTimeLost } from './alterLap';
import { worst, type Measure } from './measure';

const MOVED_M = 3;
const PLANTED_MS = 400;

function measurePairs(course: Course, laps: SampledLap[]): Measure[] {
  const pairs = laps.flatMap((reference) => {
    const baseline = baselineOf(course, reference.samples);
    return laps.map(({ samples, timeMs }) => ({
      timeMs,
      gapMs: timeMs - reference.timeMs,
      ...compareLap(baseline, samples),
    }));
  });
  const worstOf = (errorOf: (pair: (typeof pairs)[number]) => number): number =>
    worst(pairs.map(errorOf));
  return [
    {
      what: 'delta’s end against the lap times, ms',
      atMost: 1,
      value: worstOf(({ deltaMs, gapMs }) => deltaMs[deltaMs.length - 1] - gapMs),
    },
    {
      what: 'corner times against the lap, ms',
      atMost: 1,
      value: worstOf(({ corners, timeMs }) => sum(corners, (corner) => corner.timeMs) - timeMs),
    },
    {
      what: 'corner deltas against the gap, ms',
      atMost: 1,
      value: worstOf(({ corners, gapMs }) => sum(corners, (corner) => corner.deltaMs) - gapMs),
    },
    {
      what: 'shared apexes',
      atMost: 0,
      value: worstOf(
        ({ corners }) => corners.length - new Set(corners.map(({ apexM }) => apexM)).size,
      ),
    },
  ];
}

function falseDeltaMs(baseline: Baseline): number {
  const offsets = range(0, 2 * Math.PI, Math.PI / 4).map((angle) => ({
    x: MOVED_M * Math.cos(angle),
    y: MOVED_M * Math.sin(angle),
  }));
  return worst(
    offsets.map((offset) =>
      worst(compareLap(baseline, moved(baseline.reference.samples, offset)).deltaMs),
    ),
  );
}

function misplacedLossMs(baseline: Baseline): number {
  const { reference } = baseline;
  const errorsMs = reference.corners.flatMap((planted) => {
    const lap = compareLap(baseline, withTimeLost(reference, planted, PLANTED_MS));
    const lostMs = lap.lapTimeMs - reference.lapTimeMs;
    return lap.corners.map(({ n, deltaMs }) => deltaMs - (n === planted.n ? lostMs : 0));
  });
  return worst(errorsMs);
}

export function measureAlignment(course: Course, validLaps: SampledLap[]): Measure[] {
  const baselines = validLaps.map(({ samples }) => baselineOf(course, samples));
  return [
    ...measurePairs(course, validLaps),
    {
      what: `false delta of a lap moved ${MOVED_M} m, ms`,
      atMost: 30,
      value: worst(baselines.map(falseDeltaMs)),
    },
    {
      what: `error in any corner when one loses ${PLANTED_MS} ms, ms`,
      atMost: 30,
      value: worst(baselines.map(misplacedLossMs)),
    },
  ];
}

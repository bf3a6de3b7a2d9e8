import { range, sum } from 'd3-array';
import type { Point } from '../../src/telemetry/geo';
import { pointAt, type MetrePath } from '../../src/telemetry/layouts/metrePath';
import { fastestSpeedsMps } from './kart';
import { lapWave, type Random } from './random';

const WIDEST_SWERVE_M = 1.5;
const WIDEST_PACE_SHARE = 0.03;

/** A planted loss builds up and fades over this distance on either side of its place. */
const LOSS_REACH_M = 20;

/** Every lap crosses the line at the same speed, and finds its own pace within this distance. */
const SETTLING_M = 80;

const PIT_LAP_SLOWNESS = 1.2;
/** The pit exit lies this share of a lap after the line, and the pit entry as far before it. */
const PIT_SHARE = 0.08;
const PIT_ACCELERATION_MPS2 = 3;
const STANDING_MS = 1500;

/** About a metre of driving, or a wait where `from` and `to` are the same. */
export interface Step {
  from: Point;
  to: Point;
  timeMs: number;
}

export interface Loss {
  atM: number;
  lossMs: number;
}

interface Driver {
  line: MetrePath;
  /** The time that each metre takes on the driver's best lap. */
  paceMs: Float64Array;
  variation: number;
  random: Random;
}

function lengthOfStepM({ from, to }: Omit<Step, 'timeMs'>): number {
  return Math.hypot(to.x - from.x, to.y - from.y);
}

/** The kart's limits, scaled so that the lap takes about `bestLapMs`. */
export function paceFor(line: MetrePath, bestLapMs: number | undefined): Float64Array {
  const paceMs = fastestSpeedsMps(line).map((speedMps) => 1000 / speedMps);
  if (bestLapMs === undefined) return paceMs;
  const steps = stepsBeside(line, new Float64Array(line.lengthM));
  const lapMs = sum(steps, (step, metre) => lengthOfStepM(step) * paceMs[metre]);
  return paceMs.map((metreMs) => (metreMs * bestLapMs) / lapMs);
}

function stepsBeside(line: MetrePath, rightM: Float64Array): Omit<Step, 'timeMs'>[] {
  const points = range(line.lengthM).map((metre) => {
    const behind = pointAt(line, metre - 1);
    const ahead = pointAt(line, metre + 1);
    return {
      x: line.x[metre] + (rightM[metre] * (ahead.y - behind.y)) / 2,
      y: line.y[metre] - (rightM[metre] * (ahead.x - behind.x)) / 2,
    };
  });
  return points.map((from, metre) => ({ from, to: points[(metre + 1) % line.lengthM] }));
}

function freeLap({ line, paceMs, variation, random }: Driver): Step[] {
  const wave = (height: number): Float64Array =>
    lapWave(random, line.lengthM).map((value) => value * height * variation);
  const slowness = wave(WIDEST_PACE_SHARE);
  return stepsBeside(line, wave(WIDEST_SWERVE_M)).map((step, metre) => ({
    ...step,
    timeMs: lengthOfStepM(step) * paceMs[metre] * (1 + slowness[metre]),
  }));
}

/** Shares `extraMs` out among the steps, by their time and the weight of their metre. */
function slowedBy(steps: Step[], extraMs: number, weightAt: (metre: number) => number): Step[] {
  const share = extraMs / sum(steps, ({ timeMs }, metre) => timeMs * weightAt(metre));
  return steps.map((step, metre) => ({
    ...step,
    timeMs: step.timeMs * (1 + share * weightAt(metre)),
  }));
}

/** Rises smoothly from 0 to 1 as `share` does, and is flat outside that range. */
function ease(share: number): number {
  return Math.sin((Math.PI / 2) * Math.min(1, Math.max(0, share))) ** 2;
}

/** A lap of exactly `timeMs`, its losses included. */
export function driveFullLap(driver: Driver, timeMs: number, losses: Loss[]): Step[] {
  const free = freeLap(driver);
  const spareMs = timeMs - sum(losses, ({ lossMs }) => lossMs) - sum(free, (step) => step.timeMs);
  let steps = slowedBy(free, spareMs, (metre) =>
    ease(Math.min(metre, free.length - metre) / SETTLING_M),
  );
  for (const { atM, lossMs } of losses) {
    steps = slowedBy(steps, lossMs, (metre) => ease(1 - Math.abs(metre - atM) / LOSS_REACH_M));
  }
  return steps;
}

/** Holds the steps, which lead away from a standstill, to the speed that a gentle start allows. */
function gentle(steps: Step[]): Step[] {
  return steps.map((step, metre) => {
    const limitMps = Math.sqrt(2 * PIT_ACCELERATION_MPS2 * (metre + 0.5));
    const leastMs = (1000 * lengthOfStepM(step)) / limitMps;
    return { ...step, timeMs: Math.max(step.timeMs, leastMs) };
  });
}

function easyLap(driver: Driver): Step[] {
  return driveFullLap(driver, sum(driver.paceMs) * PIT_LAP_SLOWNESS, []);
}

/** Two waits, so that the speed between their middles is 0. They round the lap up to a whole ms. */
function standing(at: Point, lap: Step[]): Step[] {
  const drivenMs = sum(lap, ({ timeMs }) => timeMs);
  return [STANDING_MS, STANDING_MS + Math.ceil(drivenMs) - drivenMs].map((timeMs) => ({
    from: at,
    to: at,
    timeMs,
  }));
}

export function driveOutLap(driver: Driver): Step[] {
  const steps = gentle(easyLap(driver).slice(PIT_SHARE * driver.line.lengthM));
  return [...standing(steps[0].from, steps), ...steps];
}

export function driveInLap(driver: Driver): Step[] {
  const fromTheStop = gentle(
    easyLap(driver)
      .reverse()
      .slice(PIT_SHARE * driver.line.lengthM),
  );
  return [...standing(fromTheStop[0].to, fromTheStop), ...fromTheStop].reverse();
}

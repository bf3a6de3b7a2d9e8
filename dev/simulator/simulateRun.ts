import { min, sum } from 'd3-array';
import type { Loop } from '../../domain/records/circuit';
import { lineAt } from '../../src/telemetry/layouts/metrePath';
import type { GpsTrack, LapSpan, Recording } from '../../src/telemetry/recording';
import { driveFullLap, driveInLap, driveOutLap, paceFor, type Loss, type Step } from './driver';
import { seededRandom } from './random';
import { recordEngine, recordGps } from './sensors';
import { racingLine, simulatedLoop } from './track';

export interface RunPlan {
  /** The full laps. An out-lap comes before them, and an in-lap after. */
  lapTimesMs: number[];
  seed?: number;
  startedAt?: Date;
  rateHz?: number;
  /** The course, beginning on its start line. By default, the simulated circuit. */
  loop?: Loop;
  reversed?: boolean;
  /** The standard deviation of the receiver's position error. */
  gpsNoiseM?: number;
  /** How much line and pace change from lap to lap: 1 for a steady driver, 0 not at all. */
  variation?: number;
  /** Time lost `atM` metres after the line. It is part of that lap's time. Laps count from 1. */
  losses?: (Loss & { lap: number })[];
}

export interface SimulatedRun extends Recording {
  startedAt: Date;
  gps: GpsTrack;
}

function spansOf(laps: Step[][]): LapSpan[] {
  const timesMs = laps.map((steps) => Math.round(sum(steps, ({ timeMs }) => timeMs)));
  const kindAt = (index: number): LapSpan['kind'] => {
    if (index === 0) return 'out';
    return index === laps.length - 1 ? 'in' : 'full';
  };
  return timesMs.map((timeMs, index) => ({
    kind: kindAt(index),
    startMs: sum(timesMs.slice(0, index)),
    timeMs,
  }));
}

/** What a logger would record of a run. The same plan always gives the same recording. */
export function simulateRun({
  lapTimesMs,
  seed = 1,
  startedAt = new Date('2026-05-17T09:30:00Z'),
  rateHz = 10,
  loop = simulatedLoop(),
  reversed = false,
  gpsNoiseM = 0.3,
  variation = 1,
  losses = [],
}: RunPlan): SimulatedRun {
  const random = seededRandom(seed);
  const line = racingLine(loop, reversed);
  const driver = { line, paceMs: paceFor(line, min(lapTimesMs)), variation, random };
  const lossesIn = (number: number): Loss[] => losses.filter(({ lap }) => lap === number);
  const laps = [
    driveOutLap(driver),
    ...lapTimesMs.map((timeMs, index) => driveFullLap(driver, timeMs, lossesIn(index + 1))),
    driveInLap(driver),
  ];
  const loggerLaps = spansOf(laps);
  const gps = recordGps(laps.flat(), { plane: line.plane, rateHz, noiseM: gpsNoiseM, random });

  return {
    format: 'Simulated',
    startedAt,
    durationMs: sum(loggerLaps, ({ timeMs }) => timeMs),
    gps,
    channels: recordEngine(gps, random),
    loggerLaps,
    storedLine: lineAt(line, 0),
  };
}

import { sort } from 'd3-array';
import type { Course } from '../../../domain/records/circuit';
import { Failure, isFailure } from '../../lib/errors';
import { baselineOf, compareLap, type Baseline } from '../comparison/compareLaps';
import type { ComparedLap } from '../comparison/comparison';
import type { LapSamples } from '../laps/lapSamples';
import type { Pause } from '../pause';
import { mostVariedCornerOf, possibleLapOf } from './consistency';
import { findingsOf } from './findings';
import { isMeasuredThrough } from './gpsGaps';
import type { SessionInsights } from './insights';
import { revsOf } from './revs';

interface SessionLaps {
  course: Course;
  /** The session's valid laps. */
  laps: { number: number; samples: LapSamples }[];
  /** Null when the session's best lap is itself the driver's reference. */
  reference: LapSamples | null;
}

interface MeasuredSession {
  baseline: Baseline | null;
  measured: { number: number; lap: ComparedLap }[];
}

/**
 * Fastest first. Leaves out the laps that don't go round the course, such as an in-lap marked valid
 * by hand, and those with a GPS gap other than the best.
 */
async function measureLaps(
  { course, laps, reference }: SessionLaps,
  pause: Pause,
): Promise<MeasuredSession> {
  const fastestFirst = sort(laps, ({ samples }) => samples.timeMs.at(-1));
  const measured: MeasuredSession['measured'] = [];
  let baseline = reference && baselineOf(course, reference);
  for (const [index, { number, samples }] of fastestFirst.entries()) {
    await pause(index / laps.length);
    try {
      baseline ??= baselineOf(course, samples);
      const isReference = samples === baseline.reference.samples;
      const lap = isReference ? baseline.reference : compareLap(baseline, samples);
      const hasNoGap = isMeasuredThrough(lap, { fromM: 0, toM: baseline.lengthM });
      if (hasNoGap || measured.length === 0) measured.push({ number, lap });
    } catch (error) {
      if (!isFailure(error, 'invalid')) throw error;
    }
  }
  return { baseline, measured };
}

export async function sessionInsights(
  session: SessionLaps,
  pause: Pause,
): Promise<SessionInsights> {
  const { baseline, measured } = await measureLaps(session, pause);
  const best = measured.at(0);
  if (!baseline || !best) {
    throw new Failure('invalid', 'No valid lap of this session goes round this layout.');
  }

  await pause(1);
  const personalBest = session.reference === null;
  const rivals = personalBest ? measured.slice(1) : [{ number: null, lap: baseline.reference }];
  const laps = measured.map(({ lap }) => lap);
  return {
    lapNumber: best.number,
    debrief: {
      personalBest,
      gapMs: best.lap.lapTimeMs - baseline.reference.lapTimeMs,
      findings: findingsOf(best.lap, rivals, baseline.stretches),
    },
    possibleLap: possibleLapOf(laps),
    mostVariedCorner: mostVariedCornerOf(laps),
    revs: revsOf(best.lap, baseline.ruler),
  };
}

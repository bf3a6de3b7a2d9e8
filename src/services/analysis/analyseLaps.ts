import { sort } from 'd3-array';
import type { Course } from '../../../domain/records/circuit';
import { Failure } from '../../lib/errors';
import { baselineOf, compareLap, type Baseline } from '../../telemetry/comparison/compareLaps';
import type { ComparedLap, CornerStretch } from '../../telemetry/comparison/comparison';
import { courseFromLap } from '../../telemetry/layouts/course';
import type { Pause } from '../../telemetry/pause';
import { readLap, type ReadSamples } from './readLap';
import { bestFirst, type DrivenLap, type Selection } from './selection';

export interface AnalysedLap extends DrivenLap {
  compared: ComparedLap;
}

export interface Analysis {
  course: Course;
  lengthM: number;
  stretches: CornerStretch[];
  /** Null for a lone lap with nothing to hold it against. */
  reference: AnalysedLap | null;
  /** Without the reference, and so empty when the only lap is the reference itself. */
  laps: AnalysedLap[];
}

export interface LapProblem extends DrivenLap {
  failure: Failure;
}

export interface AnalysisOutcome {
  /** Null when none of the selected laps can be charted. */
  analysis: Analysis | null;
  problems: LapProblem[];
}

/** The first of these that can be charted is what the others are measured against. */
function referenceFirst({ laps, reference }: Selection): DrivenLap[] {
  const others = bestFirst(laps.filter(({ lap }) => lap.id !== reference?.lap.id));
  return reference ? [reference, ...others] : others;
}

function rolesOf(
  analysed: AnalysedLap[],
  selection: Selection,
): Pick<Analysis, 'reference' | 'laps'> {
  const [first, ...others] = analysed;
  const standsAlone = others.length === 0 && first.lap.id !== selection.reference?.lap.id;
  if (standsAlone) return { reference: null, laps: [first] };
  return { reference: first, laps: sort(others, ({ lap }) => lap.number) };
}

/** Compares the laps one by one, so that a lap with a problem leaves the others to be charted. */
export async function analyseLaps(
  selection: Selection,
  read: ReadSamples,
  pause: Pause,
): Promise<AnalysisOutcome> {
  const queue = referenceFirst(selection);
  const readings = queue.map(({ lap }) => readLap(lap, read));
  await Promise.allSettled(readings);

  const analysed: AnalysedLap[] = [];
  const problems: LapProblem[] = [];
  let baseline: (Baseline & { course: Course }) | undefined;

  for (const [index, driven] of queue.entries()) {
    try {
      const samples = await readings[index];
      await pause(index / queue.length);
      if (baseline) {
        analysed.push({ ...driven, compared: compareLap(baseline, samples) });
      } else {
        const course = selection.layout ?? courseFromLap(samples);
        baseline = { ...baselineOf(course, samples), course };
        analysed.push({ ...driven, compared: baseline.reference });
      }
    } catch (error) {
      if (!(error instanceof Failure)) throw error;
      problems.push({ ...driven, failure: error });
    }
  }

  const hasProblem = ({ lap }: DrivenLap): boolean =>
    problems.some((problem) => problem.lap.id === lap.id);
  if (!baseline || selection.laps.every(hasProblem)) return { analysis: null, problems };

  const { course, lengthM, stretches } = baseline;
  return { analysis: { course, lengthM, stretches, ...rolesOf(analysed, selection) }, problems };
}

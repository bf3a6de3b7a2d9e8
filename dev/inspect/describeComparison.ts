import { findingSentence } from '../../src/features/debrief/debriefWording';
import { Failure } from '../../src/lib/errors';
import { compareLaps } from '../../src/telemetry/comparison/compareLaps';
import { findingsOf } from '../../src/telemetry/insights/findings';
import type { LapSamples } from '../../src/telemetry/laps/lapSamples';
import { coursesMatch } from '../../src/telemetry/layouts/matchCourses';
import type { Course } from '../../domain/records/circuit';
import type { Run } from './readRun';

interface ChosenLap {
  run: Run;
  number: number;
}

function samplesOf({ run, number }: ChosenLap): LapSamples {
  const sampled = run.sampledLaps.find((lap) => lap.number === number);
  if (sampled) return sampled.samples;
  if (run.laps.some((lap) => lap.number === number)) {
    throw new Failure('invalid', `Lap ${number} of ${run.fileName} has no GPS samples.`);
  }
  throw new Failure('invalid', `${run.fileName} has no lap ${number}.`);
}

function sharedCourse(run: Run, { course, fileName }: Run): Course {
  if (!course) throw new Failure('invalid', `${fileName} has no valid lap to show its layout.`);
  if (run.course && !coursesMatch(run.course, course)) {
    throw new Failure(
      'invalid',
      'These laps are from different layouts, so they can’t be compared.',
    );
  }
  return course;
}

export function describeComparison(chosen: ChosenLap, against: ChosenLap): object {
  const samples = samplesOf(chosen);
  const referenceSamples = samplesOf(against);
  const course = sharedCourse(chosen.run, against.run);
  const {
    reference,
    stretches,
    laps: [lap],
  } = compareLaps(course, referenceSamples, [samples]);
  const findings = findingsOf(lap, [{ number: null, lap: reference }], stretches);

  return {
    deltaMs: [...lap.deltaMs],
    corners: lap.corners.map(({ approach, entryM, exitM, ...shown }) => shown),
    debrief: findings.map((finding) => ({
      corner: finding.corner,
      lossMs: finding.lossMs,
      text: findingSentence(finding, 'kmh'),
    })),
  };
}

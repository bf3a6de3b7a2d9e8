import type { Course } from '../../../domain/records/circuit';
import type { LapSamples } from '../laps/lapSamples';
import { alignLap } from './alignLap';
import { brakingZonesOf } from './brakingZones';
import type { AlignedLap, ComparedLap, Comparison, CornerStretch } from './comparison';
import { cornerResultsOf } from './cornerResults';
import { cornerStretchesOf } from './cornerStretches';
import { rulerOf, type Ruler } from './ruler';

/** What every lap of one comparison is measured against. */
export interface Baseline extends Omit<Comparison, 'laps'> {
  ruler: Ruler;
}

function measure(lap: AlignedLap, reference: AlignedLap, stretches: CornerStretch[]): ComparedLap {
  const referenceMs = reference.elapsedMs;
  const deltaMs = lap.elapsedMs.map((elapsedMs, metre) => elapsedMs - referenceMs[metre]);
  const traced = { ...lap, deltaMs, brakingZones: brakingZonesOf(lap) };
  return { ...traced, corners: cornerResultsOf(traced, stretches) };
}

export function baselineOf(course: Course, reference: LapSamples): Baseline {
  const ruler = rulerOf(course);
  const aligned = alignLap(ruler, reference);
  const stretches = cornerStretchesOf(ruler, course.corners, aligned.speedKmh);
  return {
    ruler,
    lengthM: ruler.lengthM,
    stretches,
    reference: measure(aligned, aligned, stretches),
  };
}

export function compareLap(
  { ruler, reference, stretches }: Baseline,
  samples: LapSamples,
): ComparedLap {
  return measure(alignLap(ruler, samples), reference, stretches);
}

/** Throws an `invalid` Failure when one of the laps doesn't go round the course. */
export function compareLaps(course: Course, reference: LapSamples, laps: LapSamples[]): Comparison {
  const baseline = baselineOf(course, reference);
  return { ...baseline, laps: laps.map((lap) => compareLap(baseline, lap)) };
}

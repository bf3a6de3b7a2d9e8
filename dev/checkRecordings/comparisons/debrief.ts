import type { Course } from '../../../domain/records/circuit';
import {
  baselineOf,
  compareLap,
  type Baseline,
} from '../../../src/telemetry/comparison/compareLaps';
import type { CornerResult } from '../../../src/telemetry/comparison/comparison';
import { findingsOf } from '../../../src/telemetry/insights/findings';
import type { Cause } from '../../../src/telemetry/insights/insights';
import { LEAST_LOSS_MS } from '../../../src/telemetry/insights/noiseFloors';
import type { LapSamples } from '../../../src/telemetry/laps/lapSamples';
import type { SampledLap } from '../../inspect/readRun';
import { APEX_REACH_M, withEarlierBraking, withSlowerApex, withSlowerExit } from './alterLap';

const EARLIER_M = 8;
const SLOWER_KMH = 5;

/** Braking earlier costs a measurable time only where the brakes take off at least this much. */
const REAL_BRAKING_KMH = 20;

interface PlantedLoss {
  corner: number;
  /** Any of these names it. */
  causes: Cause['kind'][];
  samples: LapSamples;
}

/** Each kind of loss that the corner's stretch has room for. */
function plantIn({ reference }: Baseline, corner: CornerResult): PlantedLoss[] {
  const { n, fromM, toM, entryM, apexM, approach, entryKmh, apexKmh } = corner;
  const planted: PlantedLoss[] = [];
  if (
    approach === 'brake' &&
    entryKmh - apexKmh >= REAL_BRAKING_KMH &&
    entryM - fromM > EARLIER_M
  ) {
    planted.push({
      corner: n,
      causes: ['brakesEarlier', 'slowsEarlier'],
      samples: withEarlierBraking(reference, corner, EARLIER_M),
    });
  }
  if (approach !== 'flat' && Math.min(apexM - fromM, toM - apexM) >= APEX_REACH_M) {
    planted.push({
      corner: n,
      causes: ['slowerApex'],
      samples: withSlowerApex(reference, corner, SLOWER_KMH),
    });
  }
  if (approach !== 'flat' && toM - apexM >= 2 * APEX_REACH_M) {
    planted.push({
      corner: n,
      causes: ['slowerExit'],
      samples: withSlowerExit(reference, corner, SLOWER_KMH),
    });
  }
  return planted;
}

/** Whether the debrief names each planted loss: its corner first, with its cause. */
function verdictsOn(baseline: Baseline): boolean[] {
  const { reference, stretches } = baseline;
  const planted = reference.corners.flatMap((corner) => plantIn(baseline, corner));
  return planted.flatMap(({ corner, causes, samples }) => {
    const lap = compareLap(baseline, samples);
    if (lap.corners.every(({ deltaMs }) => deltaMs < LEAST_LOSS_MS)) return [];
    const first = findingsOf(lap, [{ number: null, lap: reference }], stretches).at(0);
    return first?.corner === corner && first.causes.some(({ kind }) => causes.includes(kind));
  });
}

export function plantedLossVerdicts(course: Course, laps: SampledLap[]): boolean[] {
  // Planting changes only the speed, which a brake channel would contradict.
  return laps.flatMap(({ samples }) =>
    verdictsOn(baselineOf(course, { ...samples, channels: [] })),
  );
}

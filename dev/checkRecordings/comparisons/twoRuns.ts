import { median, zip } from 'd3-array';
import type { Course, Position } from '../../../domain/records/circuit';
import { compareLaps } from '../../../src/telemetry/comparison/compareLaps';
import type { ComparedLap } from '../../../src/telemetry/comparison/comparison';
import { distanceBetweenM } from '../../../src/telemetry/geo';
import type { SampledLap } from '../../inspect/readRun';
import { worst, type Measure } from './measure';

/** Two karts at one corner point are within a track's width of each other. */
const TRACK_WIDTH_M = 10;

/** Drivers' apexes differ by less. A lap left on its own timing line would be out by more. */
const MOST_APEX_SHIFT_M = 10;

function positionOf({ lat, lon }: ComparedLap, metre: number): Position {
  return { lat: lat[metre], lon: lon[metre] };
}

/** Whether the laps of another run, perhaps timed at another line, line up corner for corner. */
export function measureTwoRuns(course: Course, best: SampledLap, others: SampledLap[]): Measure[] {
  const { reference, laps, stretches } = compareLaps(
    course,
    best.samples,
    others.map(({ samples }) => samples),
  );
  const gapsM = laps.flatMap((lap) =>
    stretches.map(({ pointM }) =>
      distanceBetweenM(positionOf(lap, pointM), positionOf(reference, pointM)),
    ),
  );
  const apexShiftsM = laps.flatMap((lap) =>
    zip(lap.corners, reference.corners).map(([own, other]) => own.apexM - other.apexM),
  );
  return [
    {
      what: 'two runs’ distance apart at a corner point, m',
      atMost: TRACK_WIDTH_M,
      value: worst(gapsM),
    },
    {
      what: 'two runs’ median shift of the apexes, m',
      atMost: MOST_APEX_SHIFT_M,
      value: Math.abs(median(apexShiftsM) ?? 0),
    },
  ];
}

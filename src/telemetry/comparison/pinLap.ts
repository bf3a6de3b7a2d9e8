import { Failure } from '../../lib/errors';
import { distanceBetweenM, type Point } from '../geo';
import type { LapSamples } from '../laps/lapSamples';
import { followCourse, type Progress } from './followCourse';
import { gpsOffsetOf } from './gpsOffset';
import { steadyKnots, type Knot } from './knots';
import type { Ruler } from './ruler';

const PART_OF_A_LAP = 'This lap doesn’t go once round the whole circuit, so it can’t be compared.';
const OTHER_LAYOUT = 'This lap follows another layout or direction, so it can’t be compared.';

/** A whole lap ends where it began, within the width of a timing line. */
const MOST_END_GAP_M = 30;

/** Along the course, the two ends of a whole lap differ only by timing and GPS error. */
const MOST_CLOSING_ERROR_M = 20;

/** A spin or a cut changes less than this share of a lap. More is another course. */
const MOST_DETOUR_SHARE = 0.15;

/** About every fix of a 10 Hz receiver. */
const STEP_M = 1.5;

interface PinnedLap {
  offset: Point;
  /** From the lap's start to its end, which lie exactly one course length apart. */
  knots: Knot[];
}

function endsWhereItBegan({ lat, lon }: LapSamples): boolean {
  const began = { lat: lat[0], lon: lon[0] };
  const ended = { lat: lat[lat.length - 1], lon: lon[lon.length - 1] };
  return distanceBetweenM(began, ended) <= MOST_END_GAP_M;
}

function keepsToCourse({ lengthM }: Ruler, { distanceM }: LapSamples, progress: Progress): boolean {
  const shortfallM = lengthM - distanceM[distanceM.length - 1];
  const detourM = Math.max(progress.lostM, shortfallM);
  return progress.matches.length > 0 && detourM <= MOST_DETOUR_SHARE * lengthM;
}

function pinEnds({ lengthM }: Ruler, { distanceM }: LapSamples, knots: Knot[]): Knot[] {
  const lapM = distanceM[distanceM.length - 1];
  const first = knots[0];
  const last = knots[knots.length - 1];
  const beganM = first.alongM - first.drivenM;
  const endedM = last.alongM + (lapM - last.drivenM);
  const closingErrorM = endedM - beganM - lengthM;
  if (Math.abs(closingErrorM) > MOST_CLOSING_ERROR_M) throw new Failure('invalid', PART_OF_A_LAP);

  const startM = beganM + closingErrorM / 2;
  const endM = startM + lengthM;
  const between = knots.filter(
    ({ drivenM, alongM }) => drivenM > 0 && alongM > startM && alongM < endM,
  );
  return [{ drivenM: 0, alongM: startM }, ...between, { drivenM: lapM, alongM: endM }];
}

/** Follows a lap once round the ruler, or refuses it when it doesn't go round this course. */
export function pinLap(ruler: Ruler, samples: LapSamples): PinnedLap {
  if (!endsWhereItBegan(samples)) throw new Failure('invalid', PART_OF_A_LAP);
  const offset = gpsOffsetOf(ruler, samples);
  const progress = followCourse(ruler, samples, offset, STEP_M);
  if (!keepsToCourse(ruler, samples, progress)) throw new Failure('invalid', OTHER_LAYOUT);
  return {
    offset,
    knots: pinEnds(ruler, samples, steadyKnots(progress.matches, samples.distanceM)),
  };
}

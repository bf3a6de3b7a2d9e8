import { RADIANS_PER_DEGREE } from '../geo';
import { curvatureOf } from '../layouts/curvature';
import type { MetrePath } from '../layouts/metrePath';
import { trackScale } from '../layouts/trackScale';
import { bendsOf, type Bend } from './bends';

/** A bend that turns less is a kink, which drivers don't count. */
const LEAST_TURN_RAD = 30 * RADIANS_PER_DEGREE;

/** A bend that never gets tighter than this is a curved straight. */
const WIDEST_CORNER_RADIUS_M = 75;

/** Each half of a double corner turns at least this much. Less is the other's entry or exit. */
const LEAST_HALF_TURN_RAD = 45 * RADIANS_PER_DEGREE;

/** Between the halves of a double corner, the curvature falls below this share of the gentler's. */
const OPENING_SHARE = 0.55;

/** Two apexes closer than this are driven as one corner, like a hairpin that is drawn square. */
const LEAST_APEX_GAP_M = 25;

/** Apexes this far apart are two corners even where the racing line hardly opens between them. */
const FAR_APEX_GAP_M = 48;
const FAR_OPENING_SHARE = 0.75;

function turnRad({ curvature }: Bend): number {
  return curvature.reduce((sum, value) => sum + value, 0);
}

function peakOf({ curvature }: Bend): number {
  return Math.max(...curvature);
}

/** The middle of the tight part. The single tightest metre would jump about from lap to lap. */
function apexM({ fromM, curvature }: Bend): number {
  const weights = curvature.map((value) => value * value * value);
  const total = weights.reduce((sum, weight) => sum + weight, 0);
  return fromM + weights.reduce((sum, weight, metre) => sum + weight * metre, 0) / total;
}

function cutAt({ fromM, curvature }: Bend, metre: number): [Bend, Bend] {
  return [
    { fromM, curvature: curvature.subarray(0, metre) },
    { fromM: fromM + metre, curvature: curvature.subarray(metre) },
  ];
}

/** The metres into a bend at which it stops opening and tightens again, the most open first. */
function openings({ curvature }: Bend): number[] {
  const metres: number[] = [];
  for (let metre = 1; metre < curvature.length - 1; metre++) {
    const here = curvature[metre];
    if (here < curvature[metre - 1] && here <= curvature[metre + 1]) metres.push(metre);
  }
  return metres.sort((a, b) => curvature[a] - curvature[b]);
}

function partsTwoCorners(bend: Bend, metre: number, scale: number): boolean {
  const [first, second] = cutAt(bend, metre);
  const gapM = (apexM(second) - apexM(first)) / scale;
  const share = gapM >= FAR_APEX_GAP_M ? FAR_OPENING_SHARE : OPENING_SHARE;
  return (
    gapM >= LEAST_APEX_GAP_M &&
    bend.curvature[metre] < share * Math.min(peakOf(first), peakOf(second)) &&
    Math.min(turnRad(first), turnRad(second)) >= LEAST_HALF_TURN_RAD
  );
}

function splitIntoCorners(bend: Bend, scale: number): Bend[] {
  const cutM = openings(bend).find((metre) => partsTwoCorners(bend, metre, scale));
  if (cutM === undefined) return [bend];
  return cutAt(bend, cutM).flatMap((half) => splitIntoCorners(half, scale));
}

function isCorner(bend: Bend, scale: number): boolean {
  return turnRad(bend) >= LEAST_TURN_RAD && 1 / peakOf(bend) <= WIDEST_CORNER_RADIUS_M * scale;
}

/** How far along the path each corner that a driver would count lies, in driving order. */
export function findCornerMetres(path: MetrePath): number[] {
  const scale = trackScale(path.lengthM);
  return bendsOf(curvatureOf(path))
    .flatMap((bend) => splitIntoCorners(bend, scale))
    .filter((bend) => isCorner(bend, scale))
    .map((corner) => Math.round(apexM(corner)) % path.lengthM)
    .sort((a, b) => a - b);
}

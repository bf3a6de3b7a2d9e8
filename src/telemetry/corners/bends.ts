import { stretchesWhere } from '../layouts/stretches';
import { trackScale } from '../layouts/trackScale';

/** A bend begins where the path gets tighter than this. */
const BEND_RADIUS_M = 200;

/** A stretch that turns one way. */
export interface Bend {
  fromM: number;
  /** Radians turned at each of its metres, positive whichever way it turns. */
  curvature: Float64Array;
}

function rightHandBends(curvature: Float64Array): Bend[] {
  const radiusM = BEND_RADIUS_M * trackScale(curvature.length);
  return stretchesWhere(curvature, (value) => value > 1 / radiusM).map(({ fromM, lengthM }) => ({
    fromM,
    curvature: new Float64Array(lengthM).map(
      (_, metre) => curvature[(fromM + metre) % curvature.length],
    ),
  }));
}

export function bendsOf(curvature: Float64Array): Bend[] {
  const mirrored = curvature.map((value) => -value);
  return [...rightHandBends(curvature), ...rightHandBends(mirrored)];
}

import { greatest } from 'd3-array';
import type { StartLine } from '../../../domain/records/circuit';
import { curvatureOf } from './curvature';
import { lineAt, type MetrePath } from './metrePath';
import { stretchesWhere, type Stretch } from './stretches';
import { trackScale } from './trackScale';

/** A kart takes a wider bend than this with the wheel all but straight. */
const STRAIGHT_RADIUS_M = 90;

/** Anything shorter is only the change of direction between two corners. */
const SHORTEST_STRAIGHT_M = 10;

export function straightsOf(path: MetrePath): Stretch[] {
  const radiusM = STRAIGHT_RADIUS_M * trackScale(path.lengthM);
  const isStraight = (curvature: number): boolean => Math.abs(curvature) < 1 / radiusM;
  return stretchesWhere(curvatureOf(path), isStraight).filter(
    ({ lengthM }) => lengthM >= SHORTEST_STRAIGHT_M,
  );
}

/** A start line halfway down the longest straight, or at the path's start if it has none. */
export function lineOnLongestStraight(path: MetrePath): StartLine {
  const longest = greatest(straightsOf(path), ({ lengthM }) => lengthM);
  return lineAt(path, longest ? longest.fromM + longest.lengthM / 2 : 0);
}

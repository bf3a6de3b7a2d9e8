import { wrapMetre, type MetrePath } from './metrePath';
import { trackScale } from './trackScale';

/** Headings are taken over twice this distance, so that one stray fix doesn't turn the path. */
const CHORD_REACH_M = 3;

/** Wide enough to round off an outline's vertices, narrow enough to keep a chicane's halves. */
const SMOOTHING_REACH_M = 5;

function headingsRad({ x, y, lengthM }: MetrePath): Float64Array {
  const headings = new Float64Array(lengthM);
  const behindM = wrapMetre(-CHORD_REACH_M, lengthM);
  for (let metre = 0; metre < lengthM; metre++) {
    const from = (metre + behindM) % lengthM;
    const to = (metre + CHORD_REACH_M) % lengthM;
    headings[metre] = Math.atan2(x[to] - x[from], y[to] - y[from]);
  }
  return headings;
}

function turnsRad(headings: Float64Array): Float64Array {
  const fullTurn = 2 * Math.PI;
  return headings.map((heading, metre) => {
    const turn = headings[(metre + 1) % headings.length] - heading;
    return turn - fullTurn * Math.round(turn / fullTurn);
  });
}

/** The mean of each value and the `reach` values on either side of it, round a loop. */
export function smoothRound(values: Float64Array, reach: number): Float64Array {
  const count = values.length;
  const behind = wrapMetre(-reach, count);
  const smoothed = new Float64Array(count);
  let sum = 0;
  for (let index = -reach; index <= reach; index++) sum += values[wrapMetre(index, count)];
  for (let index = 0; index < count; index++) {
    smoothed[index] = sum / (2 * reach + 1);
    sum += values[(index + reach + 1) % count] - values[(index + behind) % count];
  }
  return smoothed;
}

/** Radians turned at each metre, which is one over the radius. Positive in a right-hand corner. */
export function curvatureOf(path: MetrePath): Float64Array {
  const turns = turnsRad(headingsRad(path));
  const reachM = Math.round(SMOOTHING_REACH_M * trackScale(path.lengthM));
  return smoothRound(smoothRound(turns, reachM), reachM);
}

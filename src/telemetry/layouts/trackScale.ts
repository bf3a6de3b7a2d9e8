/** The lengths of outdoor kart tracks, for which the rules' radii and distances are set. */
const SHORTEST_KART_TRACK_M = 400;
const LONGEST_KART_TRACK_M = 1800;

const LEAST_SCALE = 0.4;
const MOST_SCALE = 2.5;

/** How large a track's corners are beside a kart track's: about 2.5 on a car circuit. */
export function trackScale(lengthM: number): number {
  if (lengthM < SHORTEST_KART_TRACK_M)
    return Math.max(LEAST_SCALE, lengthM / SHORTEST_KART_TRACK_M);
  if (lengthM > LONGEST_KART_TRACK_M) return Math.min(MOST_SCALE, lengthM / LONGEST_KART_TRACK_M);
  return 1;
}

import { pairs, sum } from 'd3-array';
import type { Loop } from '../../../domain/records/circuit';

/** Seen from above. A figure of eight goes by its larger half. */
export function isClockwise(loop: Loop): boolean {
  const edges = pairs([...loop, loop[0]]);
  // The shoelace formula: the enclosed area comes out positive for a clockwise loop.
  return (
    sum(edges, ([[fromLat, fromLon], [toLat, toLon]]) => (toLon - fromLon) * (toLat + fromLat)) > 0
  );
}

import { median, min } from 'd3-array';
import type { Position, StartLine } from '../../../domain/records/circuit';
import { headingDeg, planeAround, toPoint } from '../geo';
import type { Pause } from '../pause';
import type { GpsTrack } from '../recording';
import { findCrossings } from './crossings';
import { DRIVING_KMH, positionAtTime, type DrivenTrack } from './drivenTrack';
import { RACING_LANE_M } from './lapMarks';

/** The driving direction at a moment is taken from this long before it to this long after. */
const HEADING_REACH_MS = 200;

/** Whichever way a kart passes a point, it is within 30° of one of these or of its opposite. */
const TRIAL_HEADINGS_DEG = [0, 60, 120];

/** The line where the kart was at these moments. A few false ones among them don't move it. */
export function lineDrivenAt(gps: GpsTrack, momentsMs: number[]): StartLine {
  const positions = momentsMs.map((atMs) => positionAtTime(gps, atMs));
  const moves = momentsMs.map((atMs) => {
    const plane = planeAround(positionAtTime(gps, atMs - HEADING_REACH_MS));
    return toPoint(plane, positionAtTime(gps, atMs + HEADING_REACH_MS));
  });
  const move = { x: median(moves, ({ x }) => x) ?? 0, y: median(moves, ({ y }) => y) ?? 0 };
  return {
    lat: median(positions, ({ lat }) => lat) ?? 0,
    lon: median(positions, ({ lon }) => lon) ?? 0,
    heading: headingDeg({ x: 0, y: 0 }, move),
  };
}

/** A line at the point, facing the way that the kart drives past it. Null if it never does. */
export async function lineThrough(
  track: DrivenTrack,
  { lat, lon }: Position,
  pause: Pause,
): Promise<StartLine | null> {
  const passes: { timeMs: number; awayM: number }[] = [];
  for (const heading of TRIAL_HEADINGS_DEG) {
    const crossings = await findCrossings(track, { lat, lon, heading }, pause);
    for (const { timeMs, speedKmh, rightM } of crossings) {
      if (speedKmh >= DRIVING_KMH) passes.push({ timeMs, awayM: Math.abs(rightM) });
    }
  }
  const nearestM = min(passes, ({ awayM }) => awayM);
  if (nearestM === undefined) return null;

  const inLane = passes.filter(({ awayM }) => awayM <= nearestM + RACING_LANE_M);
  const momentsMs = inLane.map(({ timeMs }) => timeMs);
  return { lat, lon, heading: lineDrivenAt(track, momentsMs).heading };
}

import simplify from 'simplify-js';
import { planeAround, toPoint, type Point } from '../../telemetry/geo';
import { inSlices, stageOf, type Pause } from '../../telemetry/pause';
import type { GpsTrack } from '../../telemetry/recording';

/** A line that strays no further than this from the fixes looks the same at any zoom. */
const FINEST_TOLERANCE_M = 0.05;
const TOLERANCE_GROWTH = 1.5;

/** A whole recording on a plane: every fix for the cursor, and a thinner line to draw. */
export interface WholeRun {
  /** Counted from the start of the recording. */
  timeMs: Float64Array;
  x: Float64Array;
  y: Float64Array;
  speedKmh: Float32Array;
  line: Point[];
}

async function simplified(
  count: number,
  pointsBetween: (from: number, to: number) => Point[],
  toleranceM: number,
  pause: Pause,
): Promise<Point[]> {
  const pieces: Point[][] = [];
  await inSlices(count, pause, (from, to) => {
    pieces.push(simplify(pointsBetween(from, to), toleranceM, true));
  });
  return pieces.flat();
}

export async function wholeRunOf(
  gps: GpsTrack,
  mostLinePoints: number,
  pause: Pause,
): Promise<WholeRun> {
  const { timeMs, lat, lon, speedKmh } = gps;
  const plane = planeAround({ lat: lat[0], lon: lon[0] });
  const x = new Float64Array(timeMs.length);
  const y = new Float64Array(timeMs.length);
  await inSlices(timeMs.length, stageOf(pause, 0, 0), (from, to) => {
    for (let row = from; row < to; row++) {
      const point = toPoint(plane, { lat: lat[row], lon: lon[row] });
      x[row] = point.x;
      y[row] = point.y;
    }
  });

  const fixesBetween = (from: number, to: number): Point[] =>
    Array.from(x.subarray(from, to), (east, index) => ({ x: east, y: y[from + index] }));
  let toleranceM = FINEST_TOLERANCE_M;
  let line = await simplified(timeMs.length, fixesBetween, toleranceM, pause);
  while (line.length > mostLinePoints) {
    toleranceM *= TOLERANCE_GROWTH;
    line = await simplified(
      line.length,
      (from, to) => line.slice(from, to),
      toleranceM,
      stageOf(pause, 1, 1),
    );
  }
  return { timeMs, x, y, speedKmh, line };
}

import { planeAround, RADIANS_PER_DEGREE, toPoint, toPosition } from '../src/telemetry/geo';
import { courseFromOutline } from '../src/telemetry/layouts/course';

const PLANE = planeAround({ lat: 45, lon: 10 });

/** The position `x` metres east and `y` metres north of where every drawn track starts. */
export const at = (x, y) => toPosition(PLANE, { x, y });

/** The whole metres east and north at which a position lies. */
export function placeOf(position) {
  const { x, y } = toPoint(PLANE, position);
  return [Math.round(x) + 0, Math.round(y) + 0];
}

// A piece of track is the degrees that it turns right at each of its metres.
export const straight = (lengthM) => Array(lengthM).fill(0);
export function right(degrees, radiusM) {
  const lengthM = Math.round(Math.abs(degrees) * RADIANS_PER_DEGREE * radiusM);
  return Array(lengthM).fill(degrees / lengthM);
}
export const left = (degrees, radiusM) => right(-degrees, radiusM);

/** A loop with a point every metre, which sets off north. */
export function drawTrack(...pieces) {
  let [x, y, heading] = [0, 0, 0];
  return pieces.flat().map((turn) => {
    const { lat, lon } = at(x, y);
    x += Math.sin((heading + turn / 2) * RADIANS_PER_DEGREE);
    y += Math.cos((heading + turn / 2) * RADIANS_PER_DEGREE);
    heading += turn;
    return [lat, lon];
  });
}

/** Pieces that turn 180° in all make a closed track when driven twice. */
export const drawTwice = (...pieces) => drawTrack(...pieces, ...pieces);

/** Up the straight at x = 0, round a hairpin, and down the one at x = 30. */
export const anOval = (straightM = 200) => drawTwice(straight(straightM), right(180, 15));

/** Moves each point of a loop by the metres east and north that `offsetAt(x, y, index)` gives. */
export function shifted(loop, offsetAt) {
  return loop.map(([lat, lon], index) => {
    const { x, y } = toPoint(PLANE, { lat, lon });
    const [eastM, northM] = offsetAt(x, y, index);
    const moved = at(x + eastM, y + northM);
    return [moved.lat, moved.lon];
  });
}

/** The same scatter every time, of up to `reachM` each way. */
export function withNoise(loop, reachM) {
  const scatter = (seed) => ((Math.sin(seed) * 43758.5453) % 1) * reachM;
  return shifted(loop, (x, y, index) => [scatter(index + 1), scatter(index + 0.5)]);
}

export const lapRound = (loop) => ({
  lat: loop.map(([lat]) => lat),
  lon: loop.map(([, lon]) => lon),
});

export const courseRound = (loop, start = at(0, 100)) => courseFromOutline(loop, start);

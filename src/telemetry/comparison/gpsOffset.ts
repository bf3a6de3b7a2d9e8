import type { Point } from '../geo';
import type { LapSamples } from '../laps/lapSamples';
import { followCourse, type Match } from './followCourse';
import type { Ruler } from './ruler';

/** This many places round the lap are plenty for fitting two numbers. */
const PLACES = 80;

/** Each round leaves a fraction of the error, so after a shift this small it is a centimetre. */
const SETTLED_M = 0.05;
const MOST_ROUNDS = 8;

/** A place this far from the path counts half, so that a trip over the grass hardly counts. */
const STRAY_M = 5;

/** Below this, the places all lie along one direction and say nothing about the other. */
const LEAST_DETERMINANT = 1;

/** The shift that best explains how far to the side of the path the matches lie (least squares). */
function fitShift({ forwardX, forwardY, lengthM }: Ruler, matches: Match[]): Point {
  let xx = 0;
  let xy = 0;
  let yy = 0;
  let xSide = 0;
  let ySide = 0;
  for (const { alongM, sideM } of matches) {
    const gate = Math.floor(alongM) % lengthM;
    const rightX = forwardY[gate];
    const rightY = -forwardX[gate];
    const weight = 1 / (1 + (sideM * sideM) / (STRAY_M * STRAY_M));
    xx += weight * rightX * rightX;
    xy += weight * rightX * rightY;
    yy += weight * rightY * rightY;
    xSide += weight * rightX * sideM;
    ySide += weight * rightY * sideM;
  }
  const determinant = xx * yy - xy * xy;
  if (determinant < LEAST_DETERMINANT) return { x: 0, y: 0 };
  return { x: (yy * xSide - xy * ySide) / determinant, y: (xx * ySide - xy * xSide) / determinant };
}

/** How far east and north of the layout's path the receiver put this whole lap. */
export function gpsOffsetOf(ruler: Ruler, samples: LapSamples): Point {
  let offset: Point = { x: 0, y: 0 };
  for (let round = 0; round < MOST_ROUNDS; round++) {
    const { matches } = followCourse(ruler, samples, offset, ruler.lengthM / PLACES);
    const shift = fitShift(ruler, matches);
    offset = { x: offset.x + shift.x, y: offset.y + shift.y };
    if (Math.hypot(shift.x, shift.y) < SETTLED_M) break;
  }
  return offset;
}

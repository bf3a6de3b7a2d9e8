import type { Point } from '../geo';
import type { LapSamples } from '../laps/lapSamples';
import { followCourse, OFF_COURSE_M, type Match } from './followCourse';
import type { Ruler } from './ruler';

/** This many places round the lap are plenty for fitting two numbers. */
const PLACES = 100;

/** Each round trusts only the places this near the path, so that a trip over the grass drops out. */
const TRUSTED_REACHES_M = [OFF_COURSE_M, 10, 5, 5];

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
    xx += rightX * rightX;
    xy += rightX * rightY;
    yy += rightY * rightY;
    xSide += rightX * sideM;
    ySide += rightY * sideM;
  }
  const determinant = xx * yy - xy * xy;
  if (determinant < LEAST_DETERMINANT) return { x: 0, y: 0 };
  return { x: (yy * xSide - xy * ySide) / determinant, y: (xx * ySide - xy * xSide) / determinant };
}

/** How far east and north of the layout's path the receiver put this whole lap. */
export function gpsOffsetOf(ruler: Ruler, samples: LapSamples): Point {
  let offset: Point = { x: 0, y: 0 };
  for (const reachM of TRUSTED_REACHES_M) {
    const { matches } = followCourse(ruler, samples, offset, ruler.lengthM / PLACES);
    const trusted = matches.filter(({ sideM }) => Math.abs(sideM) <= reachM);
    const shift = fitShift(ruler, trusted);
    offset = { x: offset.x + shift.x, y: offset.y + shift.y };
  }
  return offset;
}

import type { Size } from '../charts/useSize';
import { cameraFitting, type Area, type Camera, type Canvas } from './projection';

/** A phone draws an SVG into one bitmap. This square takes 36 MB, and Android stops at 100. */
const LONGEST_SIDE_PX = 3000;

/** Android paints all of a canvas at each zoom, on the UI thread, so it is kept near the view's size. */
const VIEWS_ACROSS = 2;

/** Room beside the outermost line for the track's width and a corner's number. */
const MARGIN_DP = 100;

/** The closest zoom at which the whole area fits on one canvas. */
export function wholeCanvasDpPerM(area: Area, pixelRatio: number): number {
  const side = LONGEST_SIDE_PX / pixelRatio;
  return cameraFitting(area, { width: side, height: side }, MARGIN_DP).dpPerM;
}

/** The longest side of a canvas. Following slides it under the marker, so it has to hold the most. */
export function canvasSideDp(view: Size, pixelRatio: number, isFollowing: boolean): number {
  const viewSide = Math.max(view.width, view.height);
  const longest = Math.max(LONGEST_SIDE_PX / pixelRatio, viewSide);
  return isFollowing ? longest : Math.min(longest, VIEWS_ACROSS * viewSide);
}

/** As much of the area round the camera as one canvas holds, so that panning finds it drawn. */
export function canvasFor(camera: Camera, area: Area, longestSide: number): Canvas {
  const { dpPerM } = camera;

  function side(cameraM: number, middleM: number, extentM: number): [number, number] {
    const whole = extentM * dpPerM + 2 * MARGIN_DP;
    const length = Math.min(whole, longestSide);
    const slackM = (whole - length) / 2 / dpPerM;
    return [Math.min(Math.max(cameraM, middleM - slackM), middleM + slackM), Math.ceil(length)];
  }

  const [x, width] = side(camera.x, area.x, area.widthM);
  const [y, height] = side(camera.y, area.y, area.heightM);
  return { x, y, dpPerM, width, height };
}

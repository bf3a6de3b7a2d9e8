import type { Size } from '../charts/useSize';
import { cameraFitting, type Area, type Camera, type Canvas } from './projection';

/** A phone draws an SVG into one bitmap. This square takes 36 MB, and Android stops at 100. */
const LONGEST_SIDE_PX = 3000;

/** Room beside the outermost line for the track's width and a corner's number. */
const MARGIN_DP = 100;

/** The closest zoom at which the whole area fits on one canvas. */
export function wholeCanvasDpPerM(area: Area, pixelRatio: number): number {
  const side = LONGEST_SIDE_PX / pixelRatio;
  return cameraFitting(area, { width: side, height: side }, MARGIN_DP).dpPerM;
}

/** As much of the area round the camera as one canvas holds, so that panning finds it drawn. */
export function canvasFor(camera: Camera, area: Area, view: Size, pixelRatio: number): Canvas {
  const { dpPerM } = camera;
  const longestSide = Math.max(LONGEST_SIDE_PX / pixelRatio, view.width, view.height);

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

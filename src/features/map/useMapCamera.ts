import { useEffect, useMemo, useState } from 'react';
import { PixelRatio } from 'react-native';
import { clamp, useSharedValue, withTiming, type SharedValue } from 'react-native-reanimated';
import type { Size } from '../charts/useSize';
import { canvasFor, canvasSideDp, wholeCanvasDpPerM } from './canvas';
import { cameraClearOf, type Area, type Camera, type Canvas } from './projection';

/** Keeps the corner numbers of a fitted map in view. */
const FIT_MARGIN_DP = 30;

/** Any closer shows only GPS noise. */
const CLOSEST_DP_PER_M = 14;

export interface Framing {
  /** All that is drawn. */
  area: Area;
  /** The part to show, until the user moves the map. */
  focus?: Area;
}

interface Options extends Framing {
  isFollowing: boolean;
  /** What buttons cover in the top left, and a fitted map keeps clear of. */
  buttons: Size;
}

export interface MapCamera {
  /** Moves on the UI thread, and only slides and stretches the canvas. */
  live: SharedValue<Camera>;
  /** Changes once a movement is over, which draws the map sharp again. */
  canvas: Canvas;
  leastDpPerM: number;
  mostDpPerM: number;
  isMoved: boolean;
  settleAt: (camera: Camera) => void;
  zoomBy: (factor: number) => void;
  fit: () => void;
}

export function useMapCamera(
  view: Size,
  { area, focus = area, isFollowing, buttons }: Options,
): MapCamera {
  const leastDpPerM = cameraClearOf(buttons, area, view, FIT_MARGIN_DP).dpPerM;
  // Following slides one canvas under the marker, so all of the map has to be on it.
  const closestDpPerM = isFollowing ? wholeCanvasDpPerM(area, PixelRatio.get()) : Infinity;
  const mostDpPerM = Math.max(leastDpPerM, Math.min(closestDpPerM, CLOSEST_DP_PER_M));

  const home = useMemo(() => {
    const fitted = cameraClearOf(buttons, focus, view, FIT_MARGIN_DP);
    return { ...fitted, dpPerM: isFollowing ? mostDpPerM : Math.min(fitted.dpPerM, mostDpPerM) };
  }, [buttons, focus, view, isFollowing, mostDpPerM]);
  const [move, setMove] = useState({ from: home, to: home });
  const settled = move.from === home ? move.to : home;
  const sideDp = canvasSideDp(view, PixelRatio.get(), isFollowing);
  const canvas = useMemo(() => canvasFor(settled, area, sideDp), [settled, area, sideDp]);

  const live = useSharedValue(home);
  useEffect(() => glide(live, home), [live, home]);

  function settleAt(camera: Camera): void {
    setMove({ from: home, to: camera });
  }

  function moveTo(camera: Camera): void {
    glide(live, camera);
    settleAt(camera);
  }

  return {
    live,
    canvas,
    leastDpPerM,
    mostDpPerM,
    isMoved: settled !== home,
    settleAt,
    zoomBy: (factor) =>
      moveTo({ ...settled, dpPerM: clamp(settled.dpPerM * factor, leastDpPerM, mostDpPerM) }),
    fit: () => moveTo(home),
  };
}

/** With Reduce Motion on, Reanimated jumps there instead. */
function glide(live: SharedValue<Camera>, to: Camera): void {
  live.set(withTiming({ ...to }));
}

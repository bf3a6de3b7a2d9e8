import { Gesture, type ComposedGesture, type TapGesture } from 'react-native-gesture-handler';
import { clamp, type DerivedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import type { Point } from '../../telemetry/geo';
import { space } from '../../theme/tokens';
import type { Size } from '../charts/useSize';
import { onGround, type Camera } from './projection';
import type { MapCamera } from './useMapCamera';

export type OnMapTap = (point: Point, dpPerM: number) => void;

interface Allowed {
  mayZoom: boolean;
  mayPan: boolean;
}

export function moveGesture(
  camera: MapCamera,
  view: Size,
  { mayZoom, mayPan }: Allowed,
): ComposedGesture {
  const { live, canvas, leastDpPerM, mostDpPerM, settleAt } = camera;

  const pinch = Gesture.Pinch()
    .enabled(mayZoom)
    .onChange(({ scaleChange, focalX, focalY }) => {
      const before = live.get();
      const dpPerM = clamp(before.dpPerM * scaleChange, leastDpPerM, mostDpPerM);
      const held = onGround({ ...before, ...view }, { x: focalX, y: focalY });
      const share = before.dpPerM / dpPerM;
      live.set({
        x: held.x + (before.x - held.x) * share,
        y: held.y + (before.y - held.y) * share,
        dpPerM,
      });
    })
    .onEnd(() => scheduleOnRN(settleAt, live.get()));

  // While all of the map shows, a drag is left to scroll the page.
  const pan = Gesture.Pan()
    .enabled(mayPan && canvas.dpPerM > leastDpPerM)
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => {
      const { x, y, dpPerM } = live.get();
      live.set({ x: x - changeX / dpPerM, y: y + changeY / dpPerM, dpPerM });
    })
    .onEnd(() => scheduleOnRN(settleAt, live.get()));

  return Gesture.Simultaneous(pinch, pan);
}

export function tapGesture(shown: DerivedValue<Camera>, view: Size, onTap?: OnMapTap): TapGesture {
  return Gesture.Tap()
    .withTestId('map-tap')
    .enabled(onTap !== undefined)
    .maxDistance(space.md)
    .runOnJS(true)
    .onStart((touch) => {
      const camera = shown.get();
      onTap?.(onGround({ ...camera, ...view }, touch), camera.dpPerM);
    });
}

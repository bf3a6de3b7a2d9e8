import { Gesture, type ComposedGesture } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import type { Span } from '../../telemetry/comparison/comparison';
import type { Cursor } from './cursor';
import { metreOfX, shareOfX, type DistanceAxis } from './plotGeometry';
import { spanAround, widthOf } from './spans';

/** A finger that first goes this far sideways drags the cursor. Up or down, it scrolls the page. */
const SIDEWAYS_DP = 6;
const UPRIGHT_DP = 8;

interface Options {
  axis: DistanceAxis;
  lapM: number;
  cursor: Cursor;
  onZoom: (span: Span) => void;
}

/** One finger drags the cursor. Two zoom and pan, keeping the same metre between them. */
export function useChartGestures({ axis, lapM, cursor, onZoom }: Options): ComposedGesture {
  const { moveTo } = cursor;
  const widthM = widthOf(axis.span);
  const grip = useSharedValue({ metre: 0, widthM });

  const zoom = (metre: number, share: number, newWidthM: number): void =>
    onZoom(spanAround(metre, share, newWidthM, lapM));

  const drag = Gesture.Pan()
    .withTestId('chart-drag')
    .maxPointers(1)
    .activeOffsetX([-SIDEWAYS_DP, SIDEWAYS_DP])
    .failOffsetY([-UPRIGHT_DP, UPRIGHT_DP])
    .onUpdate(({ x }) => moveTo(metreOfX(axis, x)));

  const pinch = Gesture.Pinch()
    .withTestId('chart-pinch')
    .onStart(({ focalX }) => grip.set({ metre: metreOfX(axis, focalX), widthM }))
    .onUpdate(({ focalX, scale, numberOfPointers }) => {
      // When one finger lifts, the focal point jumps to the other.
      if (numberOfPointers < 2) return;
      scheduleOnRN(zoom, grip.get().metre, shareOfX(axis, focalX), grip.get().widthM / scale);
    });

  return Gesture.Simultaneous(drag, pinch);
}

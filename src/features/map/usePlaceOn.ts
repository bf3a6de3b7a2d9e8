import { useDerivedValue, type DerivedValue, type SharedValue } from 'react-native-reanimated';
import type { Point } from '../../telemetry/geo';
import { rowAtTime, valueAtRow } from '../charts/lookUp';

/** Where a kart was, and when. Typed arrays reach the UI thread as one block each. */
export interface Journey {
  timeMs: Float64Array;
  x: Float64Array;
  y: Float64Array;
}

export function usePlaceOn(
  { timeMs, x, y }: Journey,
  clockMs: SharedValue<number>,
): DerivedValue<Point> {
  return useDerivedValue(() => {
    const row = rowAtTime(timeMs, clockMs.get());
    return { x: valueAtRow(x, row), y: valueAtRow(y, row) };
  });
}

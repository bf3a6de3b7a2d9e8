import { useDerivedValue, type SharedValue } from 'react-native-reanimated';
import type { AlignedLap } from '../../telemetry/comparison/comparison';
import type { Cursor } from '../charts/cursor';
import { rowAtTime, valueAtRow } from '../charts/lookUp';

/** The cursor is where this lap was at the replay's time, so moving one moves the other. */
export function useCursor({ elapsedMs }: AlignedLap, clockMs: SharedValue<number>): Cursor {
  const metre = useDerivedValue(() => rowAtTime(elapsedMs, clockMs.get()));
  const moveTo = (toM: number): void => {
    'worklet';
    clockMs.set(valueAtRow(elapsedMs, toM));
  };
  return { metre, moveTo };
}

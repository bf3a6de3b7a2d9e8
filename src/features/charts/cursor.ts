import type { DerivedValue } from 'react-native-reanimated';

/** The place in the lap that every chart reads. It lives on the UI thread. */
export interface Cursor {
  metre: DerivedValue<number>;
  /** A worklet. */
  moveTo: (metre: number) => void;
}

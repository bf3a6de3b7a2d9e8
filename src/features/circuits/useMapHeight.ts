import { useWindowDimensions } from 'react-native';

/** Leaves the facts or buttons under a map in view. */
const SHARE_OF_WINDOW = 0.42;
const LEAST_HEIGHT_DP = 240;

export function useMapHeight(): number {
  const { width, height } = useWindowDimensions();
  return Math.max(LEAST_HEIGHT_DP, Math.min(width, Math.round(height * SHARE_OF_WINDOW)));
}

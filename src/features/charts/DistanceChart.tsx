import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import type { CornerStretch } from '../../telemetry/comparison/comparison';
import { useTheme } from '../../theme/ThemeProvider';
import { size, space } from '../../theme/tokens';
import type { ChartData } from './chartData';
import type { Cursor } from './cursor';
import { LABEL_ROW_DP, Plot, STAGGER_DP } from './Plot';
import { metreOfX, xOfMetre, type DistanceAxis } from './plotGeometry';

/** A phone then has room for two charts at a time, and a tablet for three. */
const PHONE_PLOT_DP = 104;
const TABLET_PLOT_DP = 132;

interface Props {
  chart: ChartData;
  axis: DistanceAxis;
  stretches: CornerStretch[];
  focusId: string;
  cursor: Cursor;
  onTapCorner: (n: number) => void;
}

/** The cursor is a view above the drawing: a phone repaints a whole SVG when any part moves. */
export function DistanceChart({ cursor, onTapCorner, ...plot }: Props): ReactElement {
  const { colors } = useTheme();
  const { chart, axis, stretches } = plot;
  const { metre, moveTo } = cursor;
  const window = useWindowDimensions();
  const isTablet = Math.min(window.width, window.height) >= size.readableWidth;
  const height =
    (isTablet ? TABLET_PLOT_DP : PHONE_PLOT_DP) + (chart.series.length > 1 ? STAGGER_DP : 0);

  const atCursor = useAnimatedStyle(() => ({
    transform: [
      { translateX: Math.min(Math.max(xOfMetre(axis, metre.get()), axis.left), axis.right) },
    ],
  }));

  function handleTap({ x, y }: { x: number; y: number }): void {
    const tappedM = metreOfX(axis, x);
    const corner = y < size.target && stretches.find(({ toM }) => tappedM <= toM);
    if (corner) onTapCorner(corner.n);
    else moveTo(tappedM);
  }
  const tap = Gesture.Tap().maxDistance(space.md).runOnJS(true).onStart(handleTap);

  return (
    <GestureDetector gesture={tap}>
      <View accessible role="img" aria-label={`${chart.title} chart`} style={styles.plot}>
        <Plot {...plot} height={height} />
        <Animated.View
          style={[styles.cursor, { height, backgroundColor: colors.text }, atCursor]}
        />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  plot: { pointerEvents: 'box-only' },
  cursor: { position: 'absolute', left: 0, top: LABEL_ROW_DP, width: size.hairline },
});

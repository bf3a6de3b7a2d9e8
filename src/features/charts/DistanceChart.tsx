import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import type { CornerStretch } from '../../telemetry/comparison/comparison';
import { useTheme } from '../../theme/ThemeProvider';
import { size, space } from '../../theme/tokens';
import type { ChartData } from './chartData';
import type { Cursor } from './cursor';
import { Plot, PLOT_BOTTOM, PLOT_TOP } from './Plot';
import { metreOfX, xOfMetre, type DistanceAxis } from './plotGeometry';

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
        <Plot {...plot} />
        <Animated.View style={[styles.cursor, { backgroundColor: colors.text }, atCursor]} />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  plot: { pointerEvents: 'box-only' },
  cursor: {
    position: 'absolute',
    left: 0,
    top: PLOT_TOP,
    height: PLOT_BOTTOM - PLOT_TOP,
    width: size.hairline,
  },
});

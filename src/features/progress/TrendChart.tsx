import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Svg from 'react-native-svg';
import type { TrendPoint } from '../../services/sessions/trends';
import { space } from '../../theme/tokens';
import { useSize } from '../charts/useSize';
import { chartDescription } from './progressWording';
import type { SetupMark } from './setupMarks';
import { TrendBackdrop } from './TrendBackdrop';
import { CHART_HEIGHT, isOffScale, trendGeometry } from './trendGeometry';
import { TrendKey } from './TrendKey';
import { TrendLines } from './TrendLines';

interface Props {
  points: TrendPoint[];
  marks: SetupMark[];
  selected: number;
  onSelect: (index: number) => void;
}

/** A tap selects the nearest session. */
export function TrendChart({ points, marks, selected, onSelect }: Props): ReactElement {
  const [size, onLayout] = useSize();
  if (!size) return <View onLayout={onLayout} style={styles.chart} />;

  const geometry = trendGeometry(points, size.width);
  const tap = Gesture.Tap()
    .runOnJS(true)
    .maxDistance(space.md)
    .onStart(({ x }) => onSelect(Math.round(geometry.x.invert(x))));

  return (
    <View onLayout={onLayout} style={styles.chart}>
      <GestureDetector gesture={tap}>
        <View accessible role="img" aria-label={chartDescription(points)}>
          <Svg width={size.width} height={CHART_HEIGHT}>
            <TrendBackdrop points={points} marks={marks} geometry={geometry} />
            <TrendLines points={points} geometry={geometry} selected={selected} />
          </Svg>
        </View>
      </GestureDetector>
      <TrendKey hasOffScale={points.some((point) => isOffScale(geometry, point))} />
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { minHeight: CHART_HEIGHT },
});

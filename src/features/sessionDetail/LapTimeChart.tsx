import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { formatLapTimeToTenths } from '../../helpers/format';
import type { LapLine } from '../../services/sessionDetail/lapLines';
import { useTheme } from '../../theme/ThemeProvider';
import { space } from '../../theme/tokens';
import { AxisLabel } from '../charts/AxisLabel';
import { useSize, type Size } from '../charts/useSize';
import { ValueAxis } from '../charts/ValueAxis';
import { lapTimePlot, PLOT_MARGIN } from './lapTimePlot';

/** More dots would run into each other on a phone, so a long run marks only its best lap. */
const MOST_DOTS = 30;

function Drawing({ laps, size }: { laps: LapLine[]; size: Size }): ReactElement {
  const { colors } = useTheme();
  const { timeScale, lapLabels, dots, path } = lapTimePlot(laps, size);
  const marked = dots.filter(({ line }) => line.isBest || dots.length <= MOST_DOTS);

  return (
    <Svg {...size}>
      <ValueAxis
        scale={timeScale}
        left={PLOT_MARGIN.left}
        right={size.width}
        format={formatLapTimeToTenths}
      />
      {lapLabels.map(({ number, x }) => (
        <AxisLabel key={number} x={x} y={size.height - space.sm}>
          {number}
        </AxisLabel>
      ))}
      <Path d={path} fill="none" stroke={colors.accent} strokeWidth={2} strokeLinejoin="round" />
      {marked.map(({ line: { lap, isBest }, x, y }) => (
        <Circle
          key={lap.id}
          cx={x}
          cy={y}
          r={isBest ? 6 : 3.5}
          fill={isBest ? colors.best : colors.accent}
        />
      ))}
    </Svg>
  );
}

export function LapTimeChart({ laps }: { laps: LapLine[] }): ReactElement {
  const [size, onLayout] = useSize();
  return (
    <View
      accessible
      role="img"
      aria-label="Chart of the valid lap times"
      onLayout={onLayout}
      style={styles.chart}
    >
      {size && <Drawing laps={laps} size={size} />}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { height: 150 },
});

import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../../components/ui';
import { formatSpeed, speedIn } from '../../../helpers/units';
import { usePreferences } from '../../../hooks/settings/usePreferences';
import { useTheme } from '../../../theme/ThemeProvider';
import { mostTextScale, space } from '../../../theme/tokens';
import { LineSample } from '../../charts/LineSample';
import type { Trace } from '../../charts/trace';
import type { Bench } from '../useWorkbench';
import { speedRangeKmh, speedShades, timeShades, type Colouring } from './colouring';
import { BRAKING_OPACITY } from './LapLines';

export function MapLegend({
  bench,
  colouring,
}: {
  bench: Bench;
  colouring: Colouring;
}): ReactElement {
  const theme = useTheme();
  const { traces, focus, rival } = bench;
  const { gain, loss } = timeShades(theme);

  return (
    <View style={styles.legend}>
      {colouring === 'time' && (
        <>
          <Entry label="Gain">
            <LineSample {...gain} />
          </Entry>
          <Entry label="Loss">
            <LineSample {...loss} />
          </Entry>
        </>
      )}
      {colouring === 'speed' && <SpeedScale trace={focus} />}
      {colouring === 'lines' &&
        traces
          .filter((trace) => trace !== rival)
          .map(({ id, shortName, color, dash }) => (
            <Entry key={id} label={shortName}>
              <LineSample color={color} dash={dash} />
            </Entry>
          ))}
      <Entry label="Braking">
        <LineSample color={theme.colors.warning} thickness={space.md} opacity={BRAKING_OPACITY} />
      </Entry>
      {rival && (
        <Entry label="Ideal line">
          <LineSample color={rival.color} dash={rival.dash} thickness={1} />
        </Entry>
      )}
    </View>
  );
}

function SpeedScale({ trace }: { trace: Trace }): ReactElement {
  const theme = useTheme();
  const { speedUnit } = usePreferences();
  const [slowestKmh, fastestKmh] = speedRangeKmh(trace.lap);
  return (
    <Entry label={formatSpeed(fastestKmh, speedUnit)}>
      <Entry label={speedIn(speedUnit, slowestKmh).toFixed(0)} />
      <View style={styles.shades}>
        {speedShades(theme).map(({ color, thickness }) => (
          <View
            key={color}
            style={{ width: space.xs, height: 2 * thickness, backgroundColor: color }}
          />
        ))}
      </View>
    </Entry>
  );
}

function Entry({ label, children }: { label: string; children?: ReactNode }): ReactElement {
  return (
    <View style={styles.entry}>
      {children}
      <Text variant="caption" color="soft" maxFontSizeMultiplier={mostTextScale.tight}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: space.md,
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
  },
  entry: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  shades: { flexDirection: 'row', alignItems: 'center' },
});

import { Indicator, Root } from '@rn-primitives/progress';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useTheme } from '../../theme/ThemeProvider';
import { radius, space } from '../../theme/tokens';
import type { Tone } from './Pill';

interface Props {
  label: string;
  /** From 0 to 1. */
  fraction: number;
  tone?: Tone;
}

export function ProgressBar({ label, fraction, tone = 'accent' }: Props): ReactElement {
  const { colors } = useTheme();
  const percent = Math.floor(Math.min(Math.max(fraction, 0), 1) * 100);
  return (
    <Root
      value={percent}
      aria-label={label}
      style={{ ...styles.track, backgroundColor: colors.field }}
    >
      <Indicator style={{ ...styles.fill, width: `${percent}%`, backgroundColor: colors[tone] }} />
    </Root>
  );
}

const styles = StyleSheet.create({
  track: { height: space.sm, borderRadius: radius.round, overflow: 'hidden' },
  fill: { height: '100%' },
});

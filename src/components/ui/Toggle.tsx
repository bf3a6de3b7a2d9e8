import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../theme/ThemeProvider';
import { radius, size, space } from '../../theme/tokens';
import { Touchable } from './Touchable';

interface Props {
  label: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

/** A switch with a target that is large enough for gloves, which the system's is not. */
export function Toggle({ label, value, onChange }: Props): ReactElement {
  const { colors } = useTheme();
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={value}
      onPress={() => onChange(!value)}
      style={styles.target}
    >
      <View
        style={[
          styles.track,
          value && styles.trackOn,
          { backgroundColor: value ? colors.accent : colors.hairline },
        ]}
      >
        <View style={[styles.knob, { backgroundColor: value ? colors.onAccent : colors.soft }]} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    minWidth: size.row,
    minHeight: size.target,
    alignItems: 'center',
    justifyContent: 'center',
  },
  track: { width: 44, padding: space.xs, borderRadius: radius.round },
  trackOn: { alignItems: 'flex-end' },
  knob: { width: 18, height: 18, borderRadius: radius.round },
});

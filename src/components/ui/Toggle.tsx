import type { ReactElement } from 'react';
import { StyleSheet, Switch, View } from 'react-native';
import { useTheme } from '../../theme/ThemeProvider';
import { size } from '../../theme/tokens';
import { Touchable } from './Touchable';

interface Props {
  label: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

/** The system's switch, inside a target that is large enough for gloves. */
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
      <View aria-hidden style={styles.picture}>
        <Switch
          value={value}
          trackColor={{ true: colors.accent, false: colors.soft }}
          thumbColor={colors.onHeader}
        />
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
  picture: { pointerEvents: 'none' },
});

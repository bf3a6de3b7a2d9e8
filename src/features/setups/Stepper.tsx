import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, Touchable } from '../../components/ui';
import { useTheme } from '../../theme/ThemeProvider';
import { radius, size, space } from '../../theme/tokens';

interface Props {
  /** What is stepped, such as "Rear pressure". */
  label: string;
  onStep: (steps: -1 | 1) => void;
  /** The value, between the two buttons. */
  children: ReactNode;
}

/** Minus and plus, wider than other buttons and far apart, for a thumb in a glove. */
export function Stepper({ label, onStep, children }: Props): ReactElement {
  const { colors } = useTheme();
  const subject = label.toLowerCase();
  const button = [styles.button, { backgroundColor: colors.field, borderColor: colors.hairline }];
  return (
    <View style={styles.stepper}>
      <Touchable aria-label={`Decrease ${subject}`} onPress={() => onStep(-1)} style={button}>
        <Icon name="remove" color="accent" size={28} />
      </Touchable>
      <View style={styles.value}>{children}</View>
      <Touchable aria-label={`Increase ${subject}`} onPress={() => onStep(1)} style={button}>
        <Icon name="add" color="accent" size={28} />
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', gap: space.sm },
  value: { flex: 1, justifyContent: 'center' },
  button: {
    width: size.target + space.gutter,
    minHeight: size.control,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
    borderWidth: size.hairline,
  },
});

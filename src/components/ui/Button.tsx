import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { useTheme } from '../../theme/ThemeProvider';
import { radius, size, space, type ColorName } from '../../theme/tokens';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

type Variant = 'filled' | 'quiet' | 'plain' | 'danger';

const LOOKS: Record<Variant, { ground?: ColorName; edge?: ColorName; content: ColorName }> = {
  filled: { ground: 'accent', content: 'onAccent' },
  quiet: { ground: 'field', edge: 'hairline', content: 'text' },
  plain: { content: 'accent' },
  danger: { ground: 'field', edge: 'hairline', content: 'loss' },
};

interface Props {
  label: string;
  onPress: () => void;
  /** A screen has one filled button. */
  variant?: Variant;
  icon?: IconName;
  busy?: boolean;
  disabled?: boolean;
  /** For screen readers, where the label alone doesn't say what it acts on. */
  spokenLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'quiet',
  icon,
  busy,
  disabled,
  spokenLabel = label,
  style,
}: Props): ReactElement {
  const { colors } = useTheme();
  const { ground, edge, content } = LOOKS[variant];
  return (
    <Touchable
      aria-label={spokenLabel}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={() => onPress()}
      style={[
        styles.button,
        ground && { backgroundColor: colors[ground] },
        edge && { borderWidth: size.hairline, borderColor: colors[edge] },
        style,
      ]}
    >
      {busy && <ActivityIndicator color={colors[content]} />}
      {!busy && icon && <Icon name={icon} color={content} size={20} />}
      <Text medium color={content} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: size.control,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: radius.control,
  },
  label: { flexShrink: 1, textAlign: 'center' },
});

import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useTheme } from '../../theme/ThemeProvider';
import { radius, size, space } from '../../theme/tokens';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  label: string;
  onPress: () => void;
  selected?: boolean;
  icon?: IconName;
  spokenLabel?: string;
}

/** A compact button for filters and suggestions. */
export function Chip({
  label,
  onPress,
  selected = false,
  icon,
  spokenLabel = label,
}: Props): ReactElement {
  const { colors } = useTheme();
  const color = selected ? 'accent' : 'text';
  return (
    <Touchable
      aria-label={spokenLabel}
      aria-selected={selected}
      onPress={() => onPress()}
      style={[
        styles.chip,
        icon && styles.withIcon,
        { backgroundColor: colors.card, borderColor: selected ? colors.accent : colors.hairline },
      ]}
    >
      <Text variant="label" color={color} medium numberOfLines={1} style={styles.label}>
        {label}
      </Text>
      {icon && <Icon name={icon} color={color} size={16} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    minHeight: size.target,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.md,
    borderRadius: radius.control,
    borderWidth: size.hairline,
  },
  withIcon: { paddingRight: space.sm },
  label: { flexShrink: 1 },
});

import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useTheme } from '../../theme/ThemeProvider';
import { radius, size, space } from '../../theme/tokens';
import { Icon, type IconName } from './Icon';
import { Labelled, type Labels } from './Labelled';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props extends Labels {
  /** The chosen value in words. */
  text: string | undefined;
  placeholder?: string;
  icon?: IconName;
  onPress: () => void;
}

/** A field that opens a picker. */
export function Select({
  text,
  placeholder = 'Choose',
  icon = 'chevron-down',
  onPress,
  ...labels
}: Props): ReactElement {
  const { colors } = useTheme();
  return (
    <Labelled {...labels}>
      <Touchable
        aria-label={`${labels.label}: ${text ?? placeholder}`}
        onPress={() => onPress()}
        style={[
          styles.box,
          { backgroundColor: colors.field, borderColor: labels.error ? colors.loss : colors.field },
        ]}
      >
        <Text color={text === undefined ? 'soft' : 'text'} style={styles.text}>
          {text ?? placeholder}
        </Text>
        <Icon name={icon} color="soft" size={20} />
      </Touchable>
    </Labelled>
  );
}

const styles = StyleSheet.create({
  box: {
    minHeight: size.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.control,
    borderWidth: 2,
  },
  text: { flex: 1 },
});

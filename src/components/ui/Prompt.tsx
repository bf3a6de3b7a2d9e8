import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../theme/ThemeProvider';
import { radius, size, space } from '../../theme/tokens';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface Props {
  icon: IconName;
  title: string;
  message?: string;
  /** Buttons for the next step. */
  children?: ReactNode;
}

/** Stands where content is missing, and says what to do next. */
export function Prompt({ icon, title, message, children }: Props): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={styles.prompt}>
      <View style={[styles.circle, { backgroundColor: colors.field }]}>
        <Icon name={icon} color="accent" size={28} />
      </View>
      <Text variant="heading" role="heading" style={styles.centred}>
        {title}
      </Text>
      {Boolean(message) && (
        <Text variant="label" color="soft" style={styles.centred}>
          {message}
        </Text>
      )}
      {Boolean(children) && <View style={styles.actions}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  prompt: {
    width: '100%',
    maxWidth: 420,
    alignSelf: 'center',
    alignItems: 'center',
    gap: space.sm,
    padding: space.xl,
  },
  circle: {
    width: size.row,
    height: size.row,
    borderRadius: radius.round,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: space.xs,
  },
  centred: { textAlign: 'center' },
  actions: { alignSelf: 'stretch', gap: space.sm, marginTop: space.md },
});

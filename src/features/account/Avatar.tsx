import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../components/ui';
import { useTheme } from '../../theme/ThemeProvider';
import { radius } from '../../theme/tokens';
import { initialsOf } from './initials';

/** A person's initials, in place of a row's icon. */
export function Avatar({ name }: { name: string }): ReactElement {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={[styles.circle, { backgroundColor: colors.field }]}>
      <Text variant="label" color="accent" medium allowFontScaling={false} numberOfLines={1}>
        {initialsOf(name)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    width: 36,
    height: 36,
    borderRadius: radius.round,
    alignItems: 'center',
    justifyContent: 'center',
  },
});

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../theme/ThemeProvider';
import { radius, space } from '../../theme/tokens';
import { Text } from './Text';

export type Tone = 'soft' | 'accent' | 'gain' | 'warning' | 'loss' | 'best';

export function Pill({ label, tone = 'soft' }: { label: string; tone?: Tone }): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={[styles.pill, { backgroundColor: colors.field }]}>
      <Text variant="caption" color={tone} medium>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: { borderRadius: radius.sheet, paddingHorizontal: space.sm, paddingVertical: space.xs },
});

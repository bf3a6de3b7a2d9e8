import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../theme/ThemeProvider';
import { radius, space } from '../../theme/tokens';

export function LoadingBlocks({
  count = 3,
  height = 72,
}: {
  count?: number;
  height?: number;
}): ReactElement {
  const { colors } = useTheme();
  return (
    <View accessible aria-label="Loading" aria-busy style={styles.blocks}>
      {Array.from({ length: count }, (_, index) => (
        <View key={index} style={[styles.block, { height, backgroundColor: colors.field }]} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  blocks: { gap: space.md },
  block: { borderRadius: radius.card },
});

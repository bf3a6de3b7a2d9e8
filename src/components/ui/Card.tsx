import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useTheme } from '../../theme/ThemeProvider';
import { radius, size, space } from '../../theme/tokens';
import { Text } from './Text';

interface Props {
  title?: string;
  /** Without padding, for rows and drawings that reach the edge. */
  flush?: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function Card({ title, flush, style, children }: Props): ReactElement {
  const { colors } = useTheme();
  return (
    <View
      style={[
        styles.card,
        !flush && styles.padded,
        { backgroundColor: colors.card, borderColor: colors.hairline },
        style,
      ]}
    >
      {title !== undefined && (
        <Text variant="heading" role="heading">
          {title}
        </Text>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radius.card, borderWidth: size.hairline, overflow: 'hidden' },
  padded: { padding: space.lg, gap: space.lg },
});

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { size, space } from '../../theme/tokens';
import { Text } from './Text';

/** A label and its value, as a line of a RowGroup. */
export function Fact({ label, value }: { label: string; value: string }): ReactElement {
  return (
    <View accessible style={styles.fact}>
      <Text color="soft" style={styles.label}>
        {label}
      </Text>
      <Text medium style={styles.value}>
        {value}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  fact: {
    minHeight: size.target,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.lg,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
  },
  label: { maxWidth: '60%' },
  value: { flex: 1, textAlign: 'right' },
});

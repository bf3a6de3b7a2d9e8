import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../components/ui';
import { useTheme } from '../../theme/ThemeProvider';
import { radius, size, space } from '../../theme/tokens';
import type { Cell } from './setupComparison';

interface Props {
  cell: Cell;
  columnTitle: string;
  variant: 'label' | 'caption';
  /** On a line of its own, after its column's title. */
  stacked: boolean;
}

/** A value that differs has a box and a heavier type, so it shows without its colour too. */
export function DifferenceCell({ cell, columnTitle, variant, stacked }: Props): ReactElement {
  const { colors } = useTheme();
  const { text, differs } = cell;
  return (
    <View
      accessible
      aria-label={`${columnTitle}: ${text ?? 'not recorded'}${differs ? ', differs' : ''}`}
      style={[
        styles.cell,
        stacked ? styles.line : styles.column,
        variant === 'label' && styles.roomy,
        differs && { backgroundColor: colors.field, borderColor: colors.accent },
      ]}
    >
      {stacked && (
        <Text variant={variant} color="soft" style={styles.lineTitle}>
          {columnTitle}
        </Text>
      )}
      <Text
        variant={variant}
        color={differs ? 'accent' : 'text'}
        medium={differs}
        style={stacked ? styles.lineText : styles.columnText}
      >
        {text ?? 'Not set'}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  cell: {
    paddingVertical: space.sm,
    borderRadius: radius.control,
    borderWidth: size.hairline,
    borderColor: 'transparent',
  },
  column: { flex: 1, justifyContent: 'center' },
  roomy: { paddingHorizontal: space.sm },
  columnText: { textAlign: 'center' },
  line: { flexDirection: 'row', gap: space.sm, paddingHorizontal: space.sm },
  lineTitle: { flex: 1 },
  lineText: { flex: 3 },
});

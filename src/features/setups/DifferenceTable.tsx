import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Text } from '../../components/ui';
import { useTheme } from '../../theme/ThemeProvider';
import { size, space, typeScale } from '../../theme/tokens';
import { DifferenceCell } from './DifferenceCell';
import { fitsColumns, type ComparedRow } from './setupComparison';

/** Inter's average letter, as a share of the font size. */
const LETTER_WIDTH_EM = 0.6;
/** "1400 mm" needs this much at the larger size. */
const ROOMY_COLUMN_DP = 90;

interface Props {
  columns: { title: string; version: string }[];
  rows: ComparedRow[];
}

/** Each label has a line of its own, which leaves a small phone room for five columns. */
export function DifferenceTable({ columns, rows }: Props): ReactElement {
  const { colors } = useTheme();
  const { width, fontScale } = useWindowDimensions();
  const tableDp = Math.min(width, size.readableWidth) - 2 * space.gutter;
  const columnDp = tableDp / columns.length / fontScale;
  const variant = columnDp < ROOMY_COLUMN_DP ? 'caption' : 'label';
  const lettersPerLine = columnDp / (typeScale[variant].fontSize * LETTER_WIDTH_EM);

  return (
    <View>
      <View style={styles.columns}>
        {columns.map(({ title, version }, index) => (
          <View key={index} accessible style={styles.head}>
            <Text variant={variant} medium style={styles.centred}>
              {title}
            </Text>
            <Text variant="caption" color="soft" style={styles.centred}>
              {version}
            </Text>
          </View>
        ))}
      </View>
      {rows.map((row) => {
        const stacked = !fitsColumns(row, lettersPerLine);
        return (
          <View key={row.label} style={[styles.row, { borderColor: colors.hairline }]}>
            <Text variant="label" color="soft">
              {row.label}
            </Text>
            <View style={stacked ? styles.stack : styles.columns}>
              {row.cells.map((cell, index) => (
                <DifferenceCell
                  key={index}
                  cell={cell}
                  columnTitle={columns[index].title}
                  variant={variant}
                  stacked={stacked}
                />
              ))}
            </View>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: 'row', gap: 2 * size.hairline },
  stack: { gap: 2 * size.hairline },
  head: { flex: 1, justifyContent: 'flex-end', paddingBottom: space.sm },
  centred: { textAlign: 'center' },
  row: { gap: space.xs, paddingVertical: space.sm, borderTopWidth: size.hairline },
});

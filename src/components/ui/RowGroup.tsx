import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../theme/ThemeProvider';
import { size } from '../../theme/tokens';
import { Card } from './Card';

/** A few rows in one card, with a hairline between them. A long list uses ListBody. */
export function RowGroup({ children }: { children: ReactNode }): ReactElement {
  const { colors } = useTheme();
  return (
    <Card flush>
      <View style={styles.rows}>
        {Children.map(children, (row) =>
          row ? <View style={[styles.row, { borderColor: colors.hairline }]}>{row}</View> : null,
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  // Tucks the first row's line under the card's own border.
  rows: { marginTop: -size.hairline },
  row: { borderTopWidth: size.hairline },
});

import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { space } from '../../../theme/tokens';

/** Holds the longest label at the usual text size. */
const LEAST_BUTTON_WIDTH = 120;

/** Buttons of equal width, side by side while their labels fit. */
export function ButtonRow({ children }: { children: ReactNode }): ReactElement {
  const { fontScale } = useWindowDimensions();
  return (
    <View style={styles.row}>
      {Children.map(children, (button) => (
        <View style={[styles.cell, { flexBasis: LEAST_BUTTON_WIDTH * fontScale }]}>{button}</View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  cell: { flexGrow: 1, flexShrink: 1 },
});

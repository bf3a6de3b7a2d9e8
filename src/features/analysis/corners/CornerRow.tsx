import { useContext, useEffect, useState, type ComponentProps, type ReactElement } from 'react';
import { StyleSheet, View, type LayoutRectangle } from 'react-native';
import { Text, Touchable } from '../../../components/ui';
import { useTheme } from '../../../theme/ThemeProvider';
import { mostTextScale, size, space } from '../../../theme/tokens';
import { RevealInPane } from '../Pane';
import { CORNER_COLUMNS, spokenCorner, type Cell } from './cornerCells';

/** Each column's share of the width. */
const SHARES = [1.55, 1.05, 1, 1, 1.2];

export function CornerHeadings(): ReactElement {
  return (
    <View aria-hidden style={styles.row}>
      <CellText variant="caption" color="soft" style={styles.turn}>
        Turn
      </CellText>
      {CORNER_COLUMNS.map((name, column) => (
        <CellText key={name} variant="caption" color="soft" style={{ flex: SHARES[column] }}>
          {name}
        </CellText>
      ))}
    </View>
  );
}

interface Props {
  n: number;
  cells: Cell[];
  isZoomedTo: boolean;
  onPress: () => void;
}

export function CornerRow({ n, cells, isZoomedTo, onPress }: Props): ReactElement {
  const { colors } = useTheme();
  const reveal = useContext(RevealInPane);
  const [place, setPlace] = useState<LayoutRectangle>();

  useEffect(() => {
    if (isZoomedTo && place) reveal?.(place.y, place.y + place.height);
  }, [isZoomedTo, place, reveal]);

  return (
    <Touchable
      aria-label={spokenCorner(n, cells)}
      aria-selected={isZoomedTo}
      onLayout={({ nativeEvent }) => setPlace(nativeEvent.layout)}
      onPress={() => onPress()}
      style={[
        styles.row,
        styles.corner,
        { borderColor: colors.hairline },
        isZoomedTo && { backgroundColor: colors.field },
      ]}
    >
      <CellText medium color={isZoomedTo ? 'accent' : 'text'} style={styles.turn}>
        {n}
      </CellText>
      {cells.map(({ value, difference, tone = 'soft' }, column) => (
        <View key={column} style={{ flex: SHARES[column] }}>
          <CellText variant="label">{value}</CellText>
          {difference !== undefined && (
            <CellText variant="caption" color={tone} medium={tone !== 'soft'}>
              {difference}
            </CellText>
          )}
        </View>
      ))}
    </Touchable>
  );
}

function CellText({ style, ...props }: ComponentProps<typeof Text>): ReactElement {
  return (
    <Text
      {...props}
      tabular
      maxFontSizeMultiplier={mostTextScale.tight}
      style={[styles.cell, style]}
    />
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
  },
  corner: { minHeight: size.target, borderTopWidth: size.hairline },
  turn: { width: space.xxl, textAlign: 'left' },
  cell: { textAlign: 'right' },
});

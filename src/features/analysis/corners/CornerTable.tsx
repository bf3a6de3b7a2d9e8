import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card, Notice, Text, Touchable } from '../../../components/ui';
import { joinFacts } from '../../../helpers/format';
import { SPEED_UNIT_NAMES } from '../../../helpers/units';
import { usePreferences } from '../../../hooks/settings/usePreferences';
import { useTheme } from '../../../theme/ThemeProvider';
import { size, space } from '../../../theme/tokens';
import type { Bench } from '../useWorkbench';
import { CORNER_COLUMNS, cornerCells, spokenCorner } from './cornerCells';

/** Each column's share of the width. */
const SHARES = [1.7, 1, 1, 1, 1.25];

/** Any larger, and six columns don't fit across a small phone. */
const MOST_TEXT_SCALE = 1.15;

/** The focused lap, corner by corner. Tapping a row zooms to that corner, and again zooms out. */
export function CornerTable({ bench }: { bench: Bench }): ReactElement {
  const { colors } = useTheme();
  const { speedUnit } = usePreferences();
  const { focus, rival, zoom } = bench;
  if (focus.lap.corners.length === 0) {
    return <Notice message="This layout has no corners yet. They are set on the circuit’s page." />;
  }

  return (
    <Card flush>
      <Text variant="caption" color="soft" style={styles.title}>
        <Text variant="label" medium role="heading">
          Corners
        </Text>{' '}
        {joinFacts(
          rival ? `${focus.name} against the reference` : focus.name,
          SPEED_UNIT_NAMES[speedUnit],
        )}
      </Text>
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
      {focus.lap.corners.map((corner, index) => {
        const cells = cornerCells(corner, rival?.lap.corners[index], speedUnit);
        const isInView = corner.n === zoom.corner?.n;
        return (
          <Touchable
            key={corner.n}
            aria-label={spokenCorner(corner.n, cells)}
            aria-selected={isInView}
            onPress={() => (isInView ? zoom.toWholeLap() : zoom.toCorner(corner.n))}
            style={[
              styles.row,
              styles.corner,
              { borderColor: colors.hairline },
              isInView && { backgroundColor: colors.field },
            ]}
          >
            <CellText
              variant="body"
              medium
              color={isInView ? 'accent' : 'text'}
              style={styles.turn}
            >
              {corner.n}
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
      })}
    </Card>
  );
}

function CellText({ style, ...props }: ComponentProps<typeof Text>): ReactElement {
  return (
    <Text {...props} tabular maxFontSizeMultiplier={MOST_TEXT_SCALE} style={[styles.cell, style]} />
  );
}

const styles = StyleSheet.create({
  title: { paddingHorizontal: space.md, paddingTop: space.sm },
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

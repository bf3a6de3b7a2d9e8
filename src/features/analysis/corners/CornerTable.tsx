import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card, Notice, Text } from '../../../components/ui';
import { SPEED_UNIT_NAMES } from '../../../helpers/units';
import { usePreferences } from '../../../hooks/settings/usePreferences';
import { space } from '../../../theme/tokens';
import type { Bench } from '../useWorkbench';
import { cornerCells } from './cornerCells';
import { CornerHeadings, CornerRow } from './CornerRow';

/** The focused lap, corner by corner. Tapping a row zooms to that corner, and again zooms out. */
export function CornerTable({ bench }: { bench: Bench }): ReactElement {
  const { speedUnit } = usePreferences();
  const [top, setTop] = useState(0);
  const { focus, rival, zoom } = bench;
  if (focus.lap.corners.length === 0) {
    return <Notice message="This layout has no corners yet. They are set on the circuit’s page." />;
  }

  return (
    <View onLayout={({ nativeEvent }) => setTop(nativeEvent.layout.y)}>
      <Card flush>
        <Text variant="label" medium role="heading" style={styles.title}>
          {rival ? `${focus.name} against the reference` : focus.name}{' '}
          <Text variant="caption" color="soft">
            ({SPEED_UNIT_NAMES[speedUnit]}, s)
          </Text>
        </Text>
        <CornerHeadings />
        {focus.lap.corners.map((corner, index) => {
          const isZoomedTo = corner.n === zoom.corner?.n;
          return (
            <CornerRow
              key={corner.n}
              n={corner.n}
              cells={cornerCells(corner, rival?.lap.corners[index], speedUnit)}
              isZoomedTo={isZoomedTo}
              tableTop={top}
              onPress={isZoomedTo ? zoom.toWholeLap : () => zoom.toCorner(corner.n)}
            />
          );
        })}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  title: { paddingHorizontal: space.md, paddingTop: space.sm },
});

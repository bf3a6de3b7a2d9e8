import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Card, Text } from '../../../components/ui';
import { SPEED_UNIT_NAMES } from '../../../helpers/units';
import { usePreferences } from '../../../hooks/settings/usePreferences';
import { size, space } from '../../../theme/tokens';
import type { Bench } from '../useWorkbench';
import { cornerCells } from './cornerCells';
import { CornerHeadings, CornerRow } from './CornerRow';

/** The top of the table's card. It is a part of its own, to stay in view while the rows scroll. */
export function CornerTableHeading({ bench: { focus, rival } }: { bench: Bench }): ReactElement {
  const { speedUnit } = usePreferences();
  return (
    <Card flush style={styles.top}>
      <Text variant="label" medium role="heading" style={styles.title}>
        {rival ? `${focus.name} against the reference` : focus.name}{' '}
        <Text variant="caption" color="soft">
          ({SPEED_UNIT_NAMES[speedUnit]}, s)
        </Text>
      </Text>
      <CornerHeadings />
    </Card>
  );
}

/** The focused lap, corner by corner. Tapping a row zooms to that corner, and again zooms out. */
export function CornerTable({ bench: { focus, rival, zoom } }: { bench: Bench }): ReactElement {
  const { speedUnit } = usePreferences();
  const { corners } = focus.lap;

  return (
    <Card flush={corners.length > 0} style={styles.rest}>
      {corners.length === 0 && (
        <Text color="soft">
          This layout has no corners yet. They are set on the circuit’s page.
        </Text>
      )}
      {corners.map((corner, index) => {
        const isZoomedTo = corner.n === zoom.corner?.n;
        return (
          <CornerRow
            key={corner.n}
            n={corner.n}
            cells={cornerCells(corner, rival?.lap.corners[index], speedUnit)}
            isZoomedTo={isZoomedTo}
            onPress={isZoomedTo ? zoom.toWholeLap : () => zoom.toCorner(corner.n)}
          />
        );
      })}
    </Card>
  );
}

const styles = StyleSheet.create({
  top: { borderBottomLeftRadius: 0, borderBottomRightRadius: 0 },
  // The first row's upper line lies under the heading's lower one.
  rest: {
    marginTop: -size.hairline,
    borderTopWidth: 0,
    borderTopLeftRadius: 0,
    borderTopRightRadius: 0,
  },
  title: { paddingHorizontal: space.md, paddingTop: space.sm },
});

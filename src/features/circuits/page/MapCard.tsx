import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { CircuitShape } from '../../../circuits/circuit';
import { Card, PendingPill, Text } from '../../../components/ui';
import { useTheme } from '../../../theme/ThemeProvider';
import { size, space } from '../../../theme/tokens';
import { CourseMap } from '../../map/CourseMap';
import { shapeFacts } from '../circuitFacts';
import { useMapHeight } from '../useMapHeight';

interface Props {
  name: string;
  shape: CircuitShape;
  lengthM: number | null;
  isPending?: boolean;
}

export function MapCard({ name, shape, lengthM, isPending }: Props): ReactElement {
  const { colors } = useTheme();
  return (
    <Card flush>
      <CourseMap
        label={`Map of ${name}`}
        height={useMapHeight()}
        loop={shape.outline}
        startLine={shape.startLine}
        corners={shape.corners}
        zoomable
      />
      {isPending && (
        <View style={styles.status}>
          <PendingPill />
        </View>
      )}
      <View style={[styles.facts, { borderColor: colors.hairline }]}>
        {shapeFacts(shape, lengthM).map(({ label, value }) => (
          <View key={label} accessible style={styles.fact}>
            <Text variant="label" color="soft">
              {label}
            </Text>
            <Text variant="heading">{value}</Text>
          </View>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  status: { position: 'absolute', top: space.md, right: space.md },
  facts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: space.md,
    padding: space.lg,
    borderTopWidth: size.hairline,
  },
  fact: { flexGrow: 1 },
});

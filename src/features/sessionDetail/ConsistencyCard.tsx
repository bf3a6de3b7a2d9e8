import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card, Text } from '../../components/ui';
import type { LapLine } from '../../services/sessionDetail/lapLines';
import { space } from '../../theme/tokens';
import { LapTimeChart } from './LapTimeChart';
import { consistencyFigures } from './paceWording';

/** It goes by the lap times alone, so it also shows without GPS. */
export function ConsistencyCard({ laps }: { laps: LapLine[] }): ReactElement {
  const validLaps = laps.filter(({ lap, isValid }) => isValid && lap.kind === 'full');
  const figures = consistencyFigures(validLaps.map(({ lap }) => lap.timeMs));
  if (figures.length === 0) {
    return (
      <Card title="Consistency">
        <Text color="soft">It takes two valid laps to tell how even they are.</Text>
      </Card>
    );
  }

  return (
    <Card title={`Consistency of ${validLaps.length} valid laps`}>
      <View style={styles.figures}>
        {figures.map(({ label, value }) => (
          <View key={label} accessible>
            <Text variant="caption" color="soft">
              {label}
            </Text>
            <Text variant="heading" tabular>
              {value}
            </Text>
          </View>
        ))}
      </View>
      <LapTimeChart laps={validLaps} />
    </Card>
  );
}

const styles = StyleSheet.create({
  figures: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    gap: space.sm,
  },
});

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card, Text } from '../../components/ui';
import type { LapLine } from '../../services/sessionDetail/lapLines';
import type { VariedCorner } from '../../telemetry/insights/insights';
import { space } from '../../theme/tokens';
import { LapTimeChart } from './LapTimeChart';
import { consistencyFigures, formatDeviation } from './paceWording';

interface Props {
  laps: LapLine[];
  mostVaried: VariedCorner | null;
}

export function ConsistencyCard({ laps, mostVaried }: Props): ReactElement {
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
    <Card title="Consistency">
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
      {mostVaried && (
        <Text>
          Turn {mostVaried.corner} varies most: {formatDeviation(mostVaried.spreadMs)} from lap to
          lap.
        </Text>
      )}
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

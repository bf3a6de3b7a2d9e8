import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card, Text } from '../../components/ui';
import type { Revs } from '../../telemetry/insights/insights';
import { mostTextScale, space } from '../../theme/tokens';
import { gearingLines, type GearingLine } from './paceWording';

function Line({ title, detail, peak, lowest, isUsed }: GearingLine): ReactElement {
  const look = {
    color: isUsed ? 'text' : 'soft',
    medium: isUsed,
    tabular: true,
    maxFontSizeMultiplier: mostTextScale.headline,
  } as const;
  return (
    <View
      accessible
      aria-label={`${title}, ${detail}: peak ${peak} rpm, lowest ${lowest} rpm`}
      style={styles.line}
    >
      <View style={styles.gearing}>
        <Text {...look}>{title}</Text>
        <Text variant="caption" color="soft">
          {detail}
        </Text>
      </View>
      <Text {...look} style={styles.revs}>
        {peak}
      </Text>
      <Text {...look} style={styles.revs}>
        {lowest}
      </Text>
    </View>
  );
}

export function GearingCard({ revs, gearing }: { revs: Revs; gearing: string }): ReactElement {
  return (
    <Card title="Gearing" style={styles.card}>
      <View aria-hidden style={styles.line}>
        <View style={styles.gearing} />
        <Text variant="caption" color="soft" style={styles.revs}>
          Peak rpm
        </Text>
        <Text variant="caption" color="soft" style={styles.revs}>
          Lowest rpm
        </Text>
      </View>
      {gearingLines(revs, gearing).map((line) => (
        <Line key={line.title} {...line} />
      ))}
      <Text variant="label" color="soft">
        The peak is on the longest straight, the lowest in turn {revs.slowestCorner}.{' '}
        {gearing === ''
          ? 'With the gearing in the setup, this also shows what a rear tooth would change.'
          : 'The other rear sprockets are worked out for the same speeds.'}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.md },
  line: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  gearing: { flex: 1.2 },
  revs: { flex: 1, textAlign: 'right' },
});

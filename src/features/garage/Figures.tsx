import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card, Text } from '../../components/ui';

/** The one or two numbers that a page is opened for. */
export function Figures({
  figures,
}: {
  figures: { label: string; value: string }[];
}): ReactElement {
  return (
    <Card style={styles.figures}>
      {figures.map(({ label, value }) => (
        <View key={label} accessible style={styles.figure}>
          <Text variant="label" color="soft">
            {label}
          </Text>
          <Text variant="display">{value}</Text>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  figures: { flexDirection: 'row', flexWrap: 'wrap' },
  figure: { flexGrow: 1 },
});

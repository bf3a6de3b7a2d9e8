import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../components/ui';
import { space } from '../../theme/tokens';

export function NumberedSteps({ steps }: { steps: string[] }): ReactElement {
  return (
    <>
      {steps.map((step, index) => (
        <View key={step} accessible style={styles.step}>
          <Text medium tabular color="accent">
            {index + 1}
          </Text>
          <Text style={styles.words}>{step}</Text>
        </View>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  step: { flexDirection: 'row', gap: space.md },
  words: { flex: 1 },
});

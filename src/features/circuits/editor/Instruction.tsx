import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../../components/ui';
import { space } from '../../../theme/tokens';

/** What a tap on the map does now, and how things stand. */
export function Instruction({ step, state }: { step: string; state: string }): ReactElement {
  return (
    <View style={styles.lines}>
      <Text medium>{step}</Text>
      <Text variant="label" color="soft" aria-live="polite">
        {state}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  lines: { paddingBottom: space.xs },
});

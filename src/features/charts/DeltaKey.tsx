import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../components/ui';
import { formatDelta } from '../../helpers/format';
import { space } from '../../theme/tokens';
import { toneOfDelta } from './readings';
import type { Trace } from './trace';

/** How to read the delta, and where it ends. */
export function DeltaKey({ trace }: { trace: Trace }): ReactElement {
  const { deltaMs } = trace.lap;
  const endMs = deltaMs[deltaMs.length - 1];
  return (
    <View style={styles.row}>
      <Text variant="caption" color="soft">
        ↑ Slower ↓ Faster
      </Text>
      <Text variant="caption" color="soft">
        {trace.name} ends at{' '}
        <Text variant="label" medium tabular color={toneOfDelta(endMs)}>
          {formatDelta(endMs)} s
        </Text>
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: space.sm,
    paddingHorizontal: space.md,
  },
});

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ProgressBar, Text } from '../../components/ui';
import { space } from '../../theme/tokens';
import type { StatusWording } from './sessionStatusWording';

interface Props {
  status: StatusWording;
  /** 0 to 1. Null for no bar. */
  fraction: number | null;
  barLabel: string;
}

/** Where a run is on its way, how far it has come, and what it waits for. */
export function StatusLine({ status, fraction, barLabel }: Props): ReactElement {
  return (
    <View style={styles.lines}>
      <View style={styles.head}>
        <Text variant="label" medium color={status.tone} aria-live="polite" style={styles.label}>
          {status.label}
        </Text>
        {fraction !== null && (
          <Text variant="label" color="soft" tabular>
            {`${Math.floor(fraction * 100)}%`}
          </Text>
        )}
      </View>
      {fraction !== null && <ProgressBar label={barLabel} fraction={fraction} tone={status.tone} />}
      {status.message !== null && (
        <Text variant="label" role={status.tone === 'loss' ? 'alert' : undefined}>
          {status.message}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  lines: { gap: space.sm },
  head: { flexDirection: 'row', gap: space.md },
  label: { flex: 1 },
});

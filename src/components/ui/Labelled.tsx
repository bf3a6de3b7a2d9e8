import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../theme/tokens';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

export interface Labels {
  label: string;
  hint?: string;
  error?: string;
}

/** A control with its label above it, and its error or hint below. */
export function Labelled({
  label,
  hint,
  error,
  children,
}: Labels & { children: ReactNode }): ReactElement {
  useAnnouncement(error);
  return (
    <View style={styles.field}>
      <Text variant="label" medium aria-hidden>
        {label}
      </Text>
      {children}
      {Boolean(error) && (
        <Text variant="label" color="loss" role="alert" aria-live="polite">
          {error}
        </Text>
      )}
      {!error && Boolean(hint) && (
        <Text variant="label" color="soft">
          {hint}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: space.xs },
});

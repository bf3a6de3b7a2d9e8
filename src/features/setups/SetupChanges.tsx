import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../components/ui';
import { useSetupTerms } from '../../hooks/garage/useSetups';
import type { SetupVersion } from '../../services/garage/setupHistory';
import { space } from '../../theme/tokens';
import { setupChanges } from './setupWording';

/** What a version changed from the one before, as a line of a RowGroup. */
export function SetupChanges({ setup, previous }: SetupVersion): ReactElement {
  const terms = useSetupTerms();
  const changes = previous ? setupChanges(previous, setup, terms) : [];
  return (
    <View style={styles.changes}>
      {changes.length === 0 && (
        <Text variant="label" color="soft">
          {previous ? 'Nothing changed.' : 'The kart’s first setup.'}
        </Text>
      )}
      {changes.map(({ field, text }) => (
        <View key={field.name} accessible style={styles.change}>
          <Text variant="label" color="soft" style={styles.label}>
            {field.label}
          </Text>
          <Text
            variant="label"
            medium={field.control !== 'notes'}
            numberOfLines={6}
            style={styles.text}
          >
            {text}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  changes: { gap: space.sm, paddingHorizontal: space.lg, paddingVertical: space.md },
  change: { flexDirection: 'row', gap: space.md },
  label: { maxWidth: '50%' },
  text: { flex: 1, textAlign: 'right' },
});

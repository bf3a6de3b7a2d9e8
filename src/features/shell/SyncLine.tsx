import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, Notice, Text } from '../../components/ui';
import { useSyncNotices, useSyncStatus } from '../../hooks/sync/useSync';
import { mostTextScale, space } from '../../theme/tokens';
import { syncWording } from './syncWording';

/** One quiet line while the phone can't sync, and word of any edit that didn't take effect. */
export function SyncLine(): ReactElement {
  const wording = syncWording(useSyncStatus());
  const { notices, dismiss } = useSyncNotices();
  const oldest = notices.at(0);

  return (
    <View style={styles.margin}>
      {wording !== null && (
        <View style={styles.line}>
          <Icon name="cloud-offline-outline" color="soft" size={16} />
          <Text
            variant="caption"
            color="soft"
            aria-live="polite"
            maxFontSizeMultiplier={mostTextScale.tight}
            style={styles.words}
          >
            {wording}
          </Text>
        </View>
      )}
      {oldest && (
        <Notice
          tone="warning"
          message={oldest.message}
          action={{ label: 'Dismiss', onPress: () => dismiss(oldest.id) }}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  margin: { paddingHorizontal: space.gutter },
  line: { flexDirection: 'row', alignItems: 'center', gap: space.sm, paddingVertical: space.xs },
  words: { flex: 1 },
});

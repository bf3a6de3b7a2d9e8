import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../components/ui';
import { space } from '../../theme/tokens';

/** A line of a RowGroup for free text, which reads badly beside a label. */
export function NotesFact({ notes }: { notes: string }): ReactElement {
  return (
    <View accessible style={styles.notes}>
      <Text color="soft">Notes</Text>
      <Text>{notes}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  notes: { gap: space.xs, paddingHorizontal: space.lg, paddingVertical: space.md },
});

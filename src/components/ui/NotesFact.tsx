import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../theme/tokens';
import { Text } from './Text';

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

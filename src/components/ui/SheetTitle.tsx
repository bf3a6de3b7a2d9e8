import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../theme/tokens';
import { IconButton } from './IconButton';
import { Text } from './Text';

export function SheetTitle({
  title,
  onClose,
}: {
  title: string;
  onClose: () => void;
}): ReactElement {
  return (
    <View style={styles.bar}>
      <Text variant="heading" role="heading" style={styles.title}>
        {title}
      </Text>
      <IconButton icon="close" label="Close" color="soft" onPress={onClose} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', marginRight: -space.md },
  title: { flex: 1 },
});

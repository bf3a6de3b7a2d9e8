import type { ReactElement } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { Text } from '../../components/ui';
import { space } from '../../theme/tokens';

export function Brand(): ReactElement {
  return (
    <View style={styles.brand}>
      <Image source={require('../../../assets/splash.png')} aria-hidden style={styles.mark} />
      <Text variant="display" color="onHeader" role="heading">
        Kerbline
      </Text>
      <Text color="softOnHeader" style={styles.line}>
        See where the time went.
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  brand: { alignItems: 'center', gap: space.xs, paddingTop: space.lg },
  mark: { width: 80, height: 80 },
  line: { textAlign: 'center' },
});

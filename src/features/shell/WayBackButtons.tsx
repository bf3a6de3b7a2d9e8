import { useNavigation, useNavigationState, useRoute } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../components/ui';
import { space } from '../../theme/tokens';

export function HomeButton(): ReactElement {
  const navigation = useNavigation();
  return (
    <IconButton
      icon="home-outline"
      label="Home"
      onPress={() => navigation.navigate('Tabs', { screen: 'Home' })}
    />
  );
}

/** On the first screen of the stack it only keeps the title on the gutter. */
export function BackButton(): ReactElement {
  const navigation = useNavigation();
  const { key } = useRoute();
  const isFirst = useNavigationState((state) => state.routes[0].key === key);
  if (isFirst) return <View style={styles.gap} />;
  return <IconButton icon="chevron-back" label="Back" onPress={navigation.goBack} />;
}

const styles = StyleSheet.create({
  gap: { width: space.md },
});

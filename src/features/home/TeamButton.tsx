import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Icon, Text, Touchable } from '../../components/ui';
import { useTeam } from '../../hooks/teams/useTeam';
import { size, space } from '../../theme/tokens';

export function TeamButton(): ReactElement {
  const navigation = useNavigation();
  const { name } = useTeam();
  return (
    <Touchable
      aria-label={`${name}, switch team`}
      onPress={() => navigation.navigate('TeamPicker')}
      style={styles.button}
    >
      <Text variant="title" color="onHeader" numberOfLines={2} style={styles.name}>
        {name}
      </Text>
      <Icon name="chevron-down" color="softOnHeader" size={20} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: size.target,
    maxWidth: '100%',
    alignSelf: 'flex-start',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
  },
  name: { flexShrink: 1 },
});

import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { EmptyRow, QueryView, Section } from '../../components/ui';
import { useFavoriteCircuits } from '../../hooks/circuits/useFavorites';
import { CircuitRows } from './CircuitRows';
import { MapCredit } from './MapCredit';

/** Home's block. */
export function FavoriteCircuits(): ReactElement {
  return (
    <Section title="Favourite circuits">
      <QueryView query={useFavoriteCircuits()}>
        {(circuits) =>
          circuits.length === 0 ? (
            <NoFavorites />
          ) : (
            <View>
              <CircuitRows circuits={circuits} />
              <MapCredit />
            </View>
          )
        }
      </QueryView>
    </Section>
  );
}

function NoFavorites(): ReactElement {
  const navigation = useNavigation();
  return (
    <EmptyRow
      icon="star-outline"
      title="No favourites yet"
      subtitle="Star a circuit to keep it here."
      onPress={() => navigation.navigate('Tabs', { screen: 'Circuits' })}
    />
  );
}

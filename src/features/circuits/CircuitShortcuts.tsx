import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Circuit } from '../../circuits/circuit';
import { QueryView, Row, RowGroup, Section } from '../../components/ui';
import { useOwnCircuits } from '../../hooks/circuits/useCircuits';
import { useFavoriteCircuits } from '../../hooks/circuits/useFavorites';
import { space } from '../../theme/tokens';
import { CircuitRows } from './CircuitRows';
import { MapCredit } from './MapCredit';

/** The circuits that a user comes back for, above the list of all the others. */
export function CircuitShortcuts({ children }: { children: ReactNode }): ReactElement {
  const navigation = useNavigation();

  return (
    <View style={styles.blocks}>
      <RowGroup>
        <Row
          icon="navigate-outline"
          title="Near me"
          onPress={() => navigation.navigate('NearMe')}
        />
      </RowGroup>
      <QueryView query={useOwnCircuits()}>{(own) => <Shortlists own={own} />}</QueryView>
      {children}
    </View>
  );
}

function Shortlists({ own }: { own: Circuit[] }): ReactElement | null {
  const favorites = useFavoriteCircuits().data ?? [];
  const unstarred = own.filter(({ id }) => !favorites.some((favorite) => favorite.id === id));

  if (favorites.length === 0 && own.length === 0) return null;
  return (
    <View style={styles.shortlists}>
      <Shortlist title="Favourites" circuits={favorites} />
      <Shortlist title="Your team’s circuits" circuits={unstarred} />
      <MapCredit />
    </View>
  );
}

function Shortlist({
  title,
  circuits,
}: {
  title: string;
  circuits: Circuit[];
}): ReactElement | null {
  if (circuits.length === 0) return null;
  return (
    <Section title={title}>
      <CircuitRows circuits={circuits} />
    </Section>
  );
}

const styles = StyleSheet.create({
  blocks: { gap: space.md },
  // The credit's tall target is space enough.
  shortlists: { gap: space.xs, marginBottom: -space.lg },
});

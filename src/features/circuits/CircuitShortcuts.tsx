import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Circuit } from '../../circuits/circuit';
import { QueryView, Row, RowGroup, Section } from '../../components/ui';
import { useOwnCircuits } from '../../hooks/circuits/useCircuits';
import { useFavoriteCircuits } from '../../hooks/circuits/useFavorites';
import { space } from '../../theme/tokens';
import { CircuitRows } from './CircuitRows';

/** The circuits that a user comes back for, above the list of all the others. */
export function CircuitShortcuts({ children }: { children: ReactNode }): ReactElement {
  const navigation = useNavigation();
  const favorites = useFavoriteCircuits().data ?? [];

  return (
    <View style={styles.blocks}>
      <RowGroup>
        <Row
          icon="navigate-outline"
          title="Near me"
          onPress={() => navigation.navigate('NearMe')}
        />
      </RowGroup>
      <Shortlist title="Favourites" circuits={favorites} />
      <QueryView query={useOwnCircuits()}>
        {(circuits) => <Shortlist title="Your team’s circuits" circuits={circuits} />}
      </QueryView>
      {children}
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
});

import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, Card, Notice, PendingPill, Prompt } from '../../../components/ui';
import { useMayWrite } from '../../../hooks/teams/useTeam';
import type { CircuitDetail } from '../../../services/circuits/circuitDetail';
import { MapCredit } from '../MapCredit';
import { MapCard } from './MapCard';

/** What is known of a circuit at which the team has no layout. */
export function ListedMap({ circuit, isPending }: CircuitDetail): ReactElement {
  const navigation = useNavigation();
  const mayWrite = useMayWrite('layout');
  const shape = circuit.shape();

  if (!shape) {
    return (
      <Card style={styles.centred}>
        <Prompt
          icon="map-outline"
          title="No map yet"
          message="The first run here with GPS draws the layout, with its start line and corners."
        />
        {isPending && <PendingPill />}
      </Card>
    );
  }
  return (
    <>
      <MapCard name={circuit.name} shape={shape} lengthM={circuit.lengthM} />
      {!shape.startLine && (
        <Notice message="The first run here fixes the start line and numbers the corners." />
      )}
      <View>
        {mayWrite && (
          <Button
            icon="flag-outline"
            label="Set start line"
            onPress={() => navigation.navigate('LayoutForm', { circuitId: circuit.id })}
          />
        )}
        <MapCredit />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  centred: { alignItems: 'center' },
});

import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Button, Prompt } from '../../components/ui';
import { useMayWrite } from '../../hooks/teams/useTeam';

export function NoKarts(): ReactElement {
  const navigation = useNavigation();
  const mayWrite = useMayWrite('vehicle');
  const message = mayWrite
    ? 'Each kart keeps its own setups, service and files.'
    : 'Karts show here once the owner or a mechanic adds them.';
  return (
    <Prompt icon="car-sport-outline" title="No karts yet" message={message}>
      {mayWrite && (
        <Button
          variant="filled"
          icon="add"
          label="Add a kart"
          onPress={() => navigation.navigate('KartForm', {})}
        />
      )}
    </Prompt>
  );
}

import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Button, IconButton } from '../../components/ui';
import { useNewId } from '../../hooks/records/useIds';
import { useMayWrite } from '../../hooks/teams/useTeam';

export function AddCircuitButton({ inTitleBar }: { inTitleBar?: boolean }): ReactElement | null {
  const navigation = useNavigation();
  const newId = useNewId();
  const add = (): void =>
    navigation.navigate('NewCircuit', { circuitId: newId(), opensPage: true });

  if (!useMayWrite('circuit')) return null;
  if (inTitleBar)
    return <IconButton icon="add" color="accent" label="Add a circuit" onPress={add} />;
  return <Button variant="plain" icon="add" label="Add a missing circuit" onPress={add} />;
}

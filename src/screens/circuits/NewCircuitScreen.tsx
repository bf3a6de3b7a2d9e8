import type { ReactElement } from 'react';
import { NewCircuitForm } from '../../features/circuits/forms/NewCircuitForm';
import type { ScreenProps } from '../../navigation/routes';

export function NewCircuitScreen({ route, navigation }: ScreenProps<'NewCircuit'>): ReactElement {
  const { opensPage, ...track } = route.params;
  const openPage = (): void => navigation.replace('Circuit', { circuitId: track.circuitId });
  return <NewCircuitForm {...track} onDone={opensPage ? openPage : navigation.goBack} />;
}

import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button, Notice } from '../../../components/ui';
import { useMayChange } from '../../../hooks/circuits/useCircuitEdits';
import type { CircuitDetail, LayoutDetail } from '../../../services/circuits/circuitDetail';
import { MapCredit } from '../MapCredit';
import { DeleteLayoutButton } from './DeleteLayoutButton';
import { MapCard } from './MapCard';
import { TeamResults } from './TeamResults';

interface Props {
  detail: CircuitDetail;
  shown: LayoutDetail;
}

export function LayoutView({ detail, shown }: Props): ReactElement {
  const { layout, name, shape, isSketch, sessions, bests } = shown;
  const navigation = useNavigation();
  const mayChange = useMayChange('layout', layout.id);
  const edit = (): void =>
    navigation.navigate('LayoutForm', { circuitId: layout.circuitId, layoutId: layout.id });

  return (
    <>
      <MapCard
        name={name}
        shape={shape}
        lengthM={layout.lengthM}
        isPending={detail.isPending || shown.isPending}
      />
      {isSketch && (
        <Notice message="Drawn from a map. The first run over this start line redraws it from GPS, and keeps the line." />
      )}
      <View>
        {mayChange && <Button icon="flag-outline" label="Edit layout" onPress={edit} />}
        {(isSketch || !detail.circuit.custom) && <MapCredit />}
      </View>
      <TeamResults sessions={sessions} bests={bests} />
      {mayChange && sessions.length === 0 && <DeleteLayoutButton layout={layout} name={name} />}
    </>
  );
}

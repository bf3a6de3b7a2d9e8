import type { ReactElement } from 'react';
import { EquipmentForm } from '../../features/garage/EquipmentForm';
import { RecordScreen } from '../../features/shell/RecordScreen';
import { useEquipment } from '../../hooks/garage/useGarage';
import type { ScreenProps } from '../../navigation/routes';

export function EquipmentFormScreen({ route }: ScreenProps<'EquipmentForm'>): ReactElement {
  const { equipmentId = null, newTyreSetId } = route.params;
  const query = useEquipment(equipmentId);

  if (equipmentId === null) return <EquipmentForm newTyreSetId={newTyreSetId} />;
  return (
    <RecordScreen subject="Equipment" query={query}>
      {({ equipment }) => <EquipmentForm equipment={equipment} />}
    </RecordScreen>
  );
}

import type { ReactElement } from 'react';
import { EquipmentDetails } from '../../features/garage/EquipmentDetails';
import { EditButton } from '../../features/shell/EditButton';
import { RecordScreen } from '../../features/shell/RecordScreen';
import { Screen } from '../../features/shell/Screen';
import { useEquipment } from '../../hooks/garage/useGarage';
import type { ScreenProps } from '../../navigation/routes';

export function EquipmentScreen({ navigation, route }: ScreenProps<'Equipment'>): ReactElement {
  const query = useEquipment(route.params.equipmentId);
  const edit = (): void => navigation.navigate('EquipmentForm', route.params);

  return (
    <RecordScreen subject="Equipment" query={query}>
      {(entry) => (
        <Screen
          title={entry.equipment.name}
          actions={<EditButton kind="equipment" label="Edit equipment" onPress={edit} />}
        >
          <EquipmentDetails {...entry} />
        </Screen>
      )}
    </RecordScreen>
  );
}

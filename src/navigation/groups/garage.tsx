import { EditServiceRecordScreen } from '../../screens/garage/EditServiceRecordScreen';
import { EngineFormScreen } from '../../screens/garage/EngineFormScreen';
import { EngineScreen } from '../../screens/garage/EngineScreen';
import { EquipmentFormScreen } from '../../screens/garage/EquipmentFormScreen';
import { EquipmentScreen } from '../../screens/garage/EquipmentScreen';
import { KartFormScreen } from '../../screens/garage/KartFormScreen';
import { KartScreen } from '../../screens/garage/KartScreen';
import { NewServiceRecordScreen } from '../../screens/garage/NewServiceRecordScreen';
import { ServiceRecordScreen } from '../../screens/garage/ServiceRecordScreen';
import { SetupFormScreen } from '../../screens/garage/SetupFormScreen';
import { SetupScreen } from '../../screens/garage/SetupScreen';
import { Stack } from '../stack';

export const garageScreens = (
  <Stack.Group>
    <Stack.Screen name="Kart" component={KartScreen} />
    <Stack.Screen name="KartForm" component={KartFormScreen} />
    <Stack.Screen name="Engine" component={EngineScreen} />
    <Stack.Screen name="EngineForm" component={EngineFormScreen} />
    <Stack.Screen name="Equipment" component={EquipmentScreen} />
    <Stack.Screen name="EquipmentForm" component={EquipmentFormScreen} />
    <Stack.Screen name="Setup" component={SetupScreen} />
    <Stack.Screen name="SetupForm" component={SetupFormScreen} />
    <Stack.Screen name="ServiceRecord" component={ServiceRecordScreen} />
    <Stack.Screen name="NewServiceRecord" component={NewServiceRecordScreen} />
    <Stack.Screen name="EditServiceRecord" component={EditServiceRecordScreen} />
  </Stack.Group>
);

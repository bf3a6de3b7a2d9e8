import { KartScreen } from '../../screens/garage/KartScreen';
import { EngineScreen } from '../../screens/garage/EngineScreen';
import { Stack } from '../stack';

export const garageScreens = (
  <Stack.Group>
    <Stack.Screen name="Kart" component={KartScreen} />
    <Stack.Screen name="Engine" component={EngineScreen} />
  </Stack.Group>
);

import { DriverScreen } from '../../screens/overview/DriverScreen';
import { Stack } from '../stack';

export const overviewScreens = (
  <Stack.Group>
    <Stack.Screen name="Driver" component={DriverScreen} />
  </Stack.Group>
);

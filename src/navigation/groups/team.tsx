import { DriverFormScreen } from '../../screens/team/DriverFormScreen';
import { Stack } from '../stack';

export const teamScreens = (
  <Stack.Group>
    <Stack.Screen name="DriverForm" component={DriverFormScreen} />
  </Stack.Group>
);

import { CircuitScreen } from '../../screens/circuits/CircuitScreen';
import { Stack } from '../stack';

export const circuitsScreens = (
  <Stack.Group>
    <Stack.Screen name="Circuit" component={CircuitScreen} />
  </Stack.Group>
);

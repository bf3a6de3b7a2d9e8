import { CircuitScreen } from '../../screens/circuits/CircuitScreen';
import { NewCircuitScreen } from '../../screens/circuits/NewCircuitScreen';
import { Stack } from '../stack';

export const circuitsScreens = (
  <Stack.Group>
    <Stack.Screen name="Circuit" component={CircuitScreen} />
    <Stack.Screen name="NewCircuit" component={NewCircuitScreen} />
  </Stack.Group>
);

import { CircuitScreen } from '../../screens/circuits/CircuitScreen';
import { CountryScreen } from '../../screens/circuits/CountryScreen';
import { EditCircuitScreen } from '../../screens/circuits/EditCircuitScreen';
import { LayoutFormScreen } from '../../screens/circuits/LayoutFormScreen';
import { NearMeScreen } from '../../screens/circuits/NearMeScreen';
import { NewCircuitScreen } from '../../screens/circuits/NewCircuitScreen';
import { RegionScreen } from '../../screens/circuits/RegionScreen';
import { Stack } from '../stack';

export const circuitsScreens = (
  <Stack.Group>
    <Stack.Screen name="Country" component={CountryScreen} />
    <Stack.Screen name="Region" component={RegionScreen} />
    <Stack.Screen name="NearMe" component={NearMeScreen} />
    <Stack.Screen name="Circuit" component={CircuitScreen} />
    <Stack.Screen name="NewCircuit" component={NewCircuitScreen} />
    <Stack.Screen name="EditCircuit" component={EditCircuitScreen} />
    <Stack.Screen name="LayoutForm" component={LayoutFormScreen} />
  </Stack.Group>
);

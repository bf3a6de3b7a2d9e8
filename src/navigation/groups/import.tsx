import { LoggersScreen } from '../../screens/import/LoggersScreen';
import { LoggerSetupScreen } from '../../screens/import/LoggerSetupScreen';
import { ImportScreen } from '../../screens/import/ImportScreen';
import { CorrectSessionScreen } from '../../screens/import/CorrectSessionScreen';
import { Stack } from '../stack';

export const importScreens = (
  <Stack.Group>
    <Stack.Screen name="Loggers" component={LoggersScreen} />
    <Stack.Screen name="LoggerSetup" component={LoggerSetupScreen} />
    <Stack.Screen name="Import" component={ImportScreen} />
    <Stack.Screen name="CorrectSession" component={CorrectSessionScreen} />
  </Stack.Group>
);

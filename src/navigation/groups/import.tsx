import { LoggersScreen } from '../../screens/import/LoggersScreen';
import { LoggerSetupScreen } from '../../screens/import/LoggerSetupScreen';
import { ImportFilesScreen } from '../../screens/import/ImportFilesScreen';
import { ImportScreen } from '../../screens/import/ImportScreen';
import { AssignRunScreen } from '../../screens/import/AssignRunScreen';
import { CorrectSessionScreen } from '../../screens/import/CorrectSessionScreen';
import { Stack } from '../stack';

export const importScreens = (
  <Stack.Group>
    <Stack.Screen name="Loggers" component={LoggersScreen} />
    <Stack.Screen name="LoggerSetup" component={LoggerSetupScreen} />
    <Stack.Screen name="Import" component={ImportScreen} />
    <Stack.Screen name="ImportFiles" component={ImportFilesScreen} />
    <Stack.Screen name="AssignRun" component={AssignRunScreen} />
    <Stack.Screen name="CorrectSession" component={CorrectSessionScreen} />
  </Stack.Group>
);

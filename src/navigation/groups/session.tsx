import { ConditionsFormScreen } from '../../screens/session/ConditionsFormScreen';
import { NoteFormScreen } from '../../screens/session/NoteFormScreen';
import { SessionScreen } from '../../screens/session/SessionScreen';
import { Stack } from '../stack';

export const sessionScreens = (
  <Stack.Group>
    <Stack.Screen name="Session" component={SessionScreen} />
    <Stack.Screen name="ConditionsForm" component={ConditionsFormScreen} />
    <Stack.Screen name="NoteForm" component={NoteFormScreen} />
  </Stack.Group>
);

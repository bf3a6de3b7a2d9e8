import { NoteFormScreen } from '../../screens/session/NoteFormScreen';
import { SessionScreen } from '../../screens/session/SessionScreen';
import { Stack } from '../stack';

export const sessionScreens = (
  <Stack.Group>
    <Stack.Screen name="Session" component={SessionScreen} />
    <Stack.Screen name="NoteForm" component={NoteFormScreen} />
  </Stack.Group>
);

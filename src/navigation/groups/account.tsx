import { SignInScreen } from '../../screens/account/SignInScreen';
import { TeamPickerScreen } from '../../screens/account/TeamPickerScreen';
import { Stack } from '../stack';

export const signedOutScreens = (
  <Stack.Group>
    <Stack.Screen name="SignIn" component={SignInScreen} />
  </Stack.Group>
);

/** Reachable with or without a current team. The first opens when there is none. */
export const signedInScreens = (
  <Stack.Group>
    <Stack.Screen name="TeamPicker" component={TeamPickerScreen} />
  </Stack.Group>
);

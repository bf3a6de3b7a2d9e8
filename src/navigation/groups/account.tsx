import { ChangePasswordScreen } from '../../screens/account/ChangePasswordScreen';
import { ConfirmResetScreen } from '../../screens/account/ConfirmResetScreen';
import { CreateTeamScreen } from '../../screens/account/CreateTeamScreen';
import { DeleteAccountScreen } from '../../screens/account/DeleteAccountScreen';
import { JoinTeamScreen } from '../../screens/account/JoinTeamScreen';
import { RequestResetScreen } from '../../screens/account/RequestResetScreen';
import { SignInScreen } from '../../screens/account/SignInScreen';
import { SignUpScreen } from '../../screens/account/SignUpScreen';
import { TeamPickerScreen } from '../../screens/account/TeamPickerScreen';
import { Stack } from '../stack';

export const signedOutScreens = (
  <Stack.Group>
    <Stack.Screen name="SignIn" component={SignInScreen} />
    <Stack.Screen name="SignUp" component={SignUpScreen} />
    <Stack.Screen name="RequestReset" component={RequestResetScreen} />
    <Stack.Screen name="ConfirmReset" component={ConfirmResetScreen} />
  </Stack.Group>
);

/** Reachable with or without a current team. The first opens when there is none. */
export const signedInScreens = (
  <Stack.Group>
    <Stack.Screen name="TeamPicker" component={TeamPickerScreen} />
    <Stack.Screen name="CreateTeam" component={CreateTeamScreen} />
    <Stack.Screen name="JoinTeam" component={JoinTeamScreen} />
    <Stack.Screen name="ChangePassword" component={ChangePasswordScreen} />
    <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
  </Stack.Group>
);

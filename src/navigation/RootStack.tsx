import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { useAccount } from '../hooks/account/useAccount';
import { useCurrentTeam } from '../hooks/teams/useTeam';
import { ChangePasswordScreen } from '../screens/account/ChangePasswordScreen';
import { ConfirmResetScreen } from '../screens/account/ConfirmResetScreen';
import { CreateTeamScreen } from '../screens/account/CreateTeamScreen';
import { DeleteAccountScreen } from '../screens/account/DeleteAccountScreen';
import { JoinTeamScreen } from '../screens/account/JoinTeamScreen';
import { RequestResetScreen } from '../screens/account/RequestResetScreen';
import { SignInScreen } from '../screens/account/SignInScreen';
import { SignUpScreen } from '../screens/account/SignUpScreen';
import { TeamPickerScreen } from '../screens/account/TeamPickerScreen';
import { AnalysisScreen } from '../screens/analysis/AnalysisScreen';
import { RecordingMapScreen } from '../screens/analysis/RecordingMapScreen';
import { ViewEditorScreen } from '../screens/analysis/ViewEditorScreen';
import { CircuitScreen } from '../screens/circuits/CircuitScreen';
import { CountryScreen } from '../screens/circuits/CountryScreen';
import { EditCircuitScreen } from '../screens/circuits/EditCircuitScreen';
import { LayoutFormScreen } from '../screens/circuits/LayoutFormScreen';
import { NearMeScreen } from '../screens/circuits/NearMeScreen';
import { NewCircuitScreen } from '../screens/circuits/NewCircuitScreen';
import { RegionScreen } from '../screens/circuits/RegionScreen';
import { EditServiceRecordScreen } from '../screens/garage/EditServiceRecordScreen';
import { EngineFormScreen } from '../screens/garage/EngineFormScreen';
import { EngineScreen } from '../screens/garage/EngineScreen';
import { EquipmentFormScreen } from '../screens/garage/EquipmentFormScreen';
import { EquipmentScreen } from '../screens/garage/EquipmentScreen';
import { KartFormScreen } from '../screens/garage/KartFormScreen';
import { KartScreen } from '../screens/garage/KartScreen';
import { NewServiceRecordScreen } from '../screens/garage/NewServiceRecordScreen';
import { ServiceRecordScreen } from '../screens/garage/ServiceRecordScreen';
import { SetupFormScreen } from '../screens/garage/SetupFormScreen';
import { SetupScreen } from '../screens/garage/SetupScreen';
import { AssignRunScreen } from '../screens/import/AssignRunScreen';
import { CorrectSessionScreen } from '../screens/import/CorrectSessionScreen';
import { ImportFilesScreen } from '../screens/import/ImportFilesScreen';
import { ImportScreen } from '../screens/import/ImportScreen';
import { LoggerSetupScreen } from '../screens/import/LoggerSetupScreen';
import { LoggersScreen } from '../screens/import/LoggersScreen';
import { DriverScreen } from '../screens/overview/DriverScreen';
import { ConditionsFormScreen } from '../screens/session/ConditionsFormScreen';
import { NoteFormScreen } from '../screens/session/NoteFormScreen';
import { SessionScreen } from '../screens/session/SessionScreen';
import { DriverFormScreen } from '../screens/team/DriverFormScreen';
import { MemberScreen } from '../screens/team/MemberScreen';
import { RenameTeamScreen } from '../screens/team/RenameTeamScreen';
import type { Routes } from './routes';
import { Tabs } from './Tabs';

const Stack = createNativeStackNavigator<Routes>();

const signedOutScreens = (
  <Stack.Group>
    <Stack.Screen name="SignIn" component={SignInScreen} />
    <Stack.Screen name="SignUp" component={SignUpScreen} />
    <Stack.Screen name="RequestReset" component={RequestResetScreen} />
    <Stack.Screen name="ConfirmReset" component={ConfirmResetScreen} />
  </Stack.Group>
);

const signedInScreens = (
  <Stack.Group>
    <Stack.Screen name="TeamPicker" component={TeamPickerScreen} />
    <Stack.Screen name="CreateTeam" component={CreateTeamScreen} />
    <Stack.Screen name="JoinTeam" component={JoinTeamScreen} />
    <Stack.Screen name="ChangePassword" component={ChangePasswordScreen} />
    <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
  </Stack.Group>
);

const teamScreens = (
  <Stack.Group>
    <Stack.Screen name="Tabs" component={Tabs} />

    <Stack.Screen name="Loggers" component={LoggersScreen} />
    <Stack.Screen name="LoggerSetup" component={LoggerSetupScreen} />
    <Stack.Screen name="Import" component={ImportScreen} />
    <Stack.Screen name="ImportFiles" component={ImportFilesScreen} />
    <Stack.Screen name="AssignRun" component={AssignRunScreen} />
    <Stack.Screen name="CorrectSession" component={CorrectSessionScreen} />

    <Stack.Screen name="Session" component={SessionScreen} />
    <Stack.Screen name="ConditionsForm" component={ConditionsFormScreen} />
    <Stack.Screen name="NoteForm" component={NoteFormScreen} />

    {/* Since iOS 26 a swipe anywhere goes back, which would take the drags of charts and maps. */}
    <Stack.Group screenOptions={{ fullScreenGestureEnabled: false }}>
      <Stack.Screen name="Analysis" component={AnalysisScreen} />
      <Stack.Screen name="RecordingMap" component={RecordingMapScreen} />
      <Stack.Screen name="ViewEditor" component={ViewEditorScreen} />
    </Stack.Group>

    <Stack.Screen name="Kart" component={KartScreen} />
    <Stack.Screen name="KartForm" component={KartFormScreen} />
    <Stack.Screen name="Engine" component={EngineScreen} />
    <Stack.Screen name="EngineForm" component={EngineFormScreen} />
    <Stack.Screen name="Equipment" component={EquipmentScreen} />
    <Stack.Screen name="EquipmentForm" component={EquipmentFormScreen} />
    <Stack.Screen name="Setup" component={SetupScreen} />
    <Stack.Screen name="SetupForm" component={SetupFormScreen} />
    <Stack.Screen name="ServiceRecord" component={ServiceRecordScreen} />
    <Stack.Screen name="NewServiceRecord" component={NewServiceRecordScreen} />
    <Stack.Screen name="EditServiceRecord" component={EditServiceRecordScreen} />

    <Stack.Screen name="Country" component={CountryScreen} />
    <Stack.Screen name="Region" component={RegionScreen} />
    <Stack.Screen name="NearMe" component={NearMeScreen} />
    <Stack.Screen name="Circuit" component={CircuitScreen} />
    <Stack.Screen name="NewCircuit" component={NewCircuitScreen} />
    <Stack.Screen name="EditCircuit" component={EditCircuitScreen} />
    <Stack.Screen name="LayoutForm" component={LayoutFormScreen} />

    <Stack.Screen name="Driver" component={DriverScreen} />
    <Stack.Screen name="DriverForm" component={DriverFormScreen} />
    <Stack.Screen name="Member" component={MemberScreen} />
    <Stack.Screen name="RenameTeam" component={RenameTeamScreen} />
  </Stack.Group>
);

/** The first screen that applies is the one that opens: Home, the team picker or Sign in. */
export function RootStack(): ReactElement {
  const { user } = useAccount();
  const team = useCurrentTeam();
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      {team && teamScreens}
      {user ? signedInScreens : signedOutScreens}
    </Stack.Navigator>
  );
}

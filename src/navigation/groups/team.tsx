import { DriverFormScreen } from '../../screens/team/DriverFormScreen';
import { MemberScreen } from '../../screens/team/MemberScreen';
import { RenameTeamScreen } from '../../screens/team/RenameTeamScreen';
import { Stack } from '../stack';

export const teamScreens = (
  <Stack.Group>
    <Stack.Screen name="DriverForm" component={DriverFormScreen} />
    <Stack.Screen name="Member" component={MemberScreen} />
    <Stack.Screen name="RenameTeam" component={RenameTeamScreen} />
  </Stack.Group>
);

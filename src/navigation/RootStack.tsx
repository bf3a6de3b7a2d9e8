import type { ReactElement } from 'react';
import { useAccount } from '../hooks/account/useAccount';
import { useCurrentTeam } from '../hooks/teams/useTeam';
import { signedInScreens, signedOutScreens } from './groups/account';
import { analysisScreens } from './groups/analysis';
import { circuitsScreens } from './groups/circuits';
import { garageScreens } from './groups/garage';
import { importScreens } from './groups/import';
import { overviewScreens } from './groups/overview';
import { sessionScreens } from './groups/session';
import { teamScreens } from './groups/team';
import { Stack } from './stack';
import { Tabs } from './Tabs';

/** The first screen that applies is the one that opens: Home, the team picker or Sign in. */
export function RootStack(): ReactElement {
  const { user } = useAccount();
  const team = useCurrentTeam();
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      {team && (
        <>
          <Stack.Screen name="Tabs" component={Tabs} />
          {importScreens}
          {sessionScreens}
          {analysisScreens}
          {garageScreens}
          {circuitsScreens}
          {overviewScreens}
          {teamScreens}
        </>
      )}
      {user ? signedInScreens : signedOutScreens}
    </Stack.Navigator>
  );
}

import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { InviteLinks } from '../features/account/InviteLinks';
import { AwakeWhileImporting } from '../features/import/AwakeWhileImporting';
import { OpenedFiles } from '../features/import/OpenedFiles';
import { useAccount } from '../hooks/account/useAccount';
import { useCurrentTeam } from '../hooks/teams/useTeam';
import { useTheme } from '../theme/ThemeProvider';
import { RootStack } from './RootStack';

export function Navigation(): ReactElement {
  const { scheme, colors } = useTheme();
  const { user } = useAccount();
  const team = useCurrentTeam();
  const base = scheme === 'dark' ? DarkTheme : DefaultTheme;

  return (
    // The key gives each user and team a fresh stack, with nothing left of the one before.
    <NavigationContainer
      key={`${user?.id}/${team?.id}`}
      theme={{ ...base, colors: { ...base.colors, background: colors.page } }}
    >
      <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
      <BottomSheetModalProvider>
        <RootStack />
        {user && <InviteLinks />}
        {team && <OpenedFiles />}
        {team && <AwakeWhileImporting />}
      </BottomSheetModalProvider>
    </NavigationContainer>
  );
}

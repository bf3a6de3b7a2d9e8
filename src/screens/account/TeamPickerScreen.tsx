import type { ReactElement } from 'react';
import { Button, QueryView } from '../../components/ui';
import { AccountSection } from '../../features/account/AccountSection';
import { Screen } from '../../features/shell/Screen';
import { SyncedBody } from '../../features/shell/SyncedBody';
import { TeamList } from '../../features/team/TeamList';
import { useCurrentTeam } from '../../hooks/teams/useTeam';
import { useTeamList } from '../../hooks/teams/useTeamList';
import type { ScreenProps } from '../../navigation/routes';

export function TeamPickerScreen({ navigation }: ScreenProps<'TeamPicker'>): ReactElement {
  const teamList = useTeamList();
  const hasSettingsTab = useCurrentTeam() !== null;
  return (
    <Screen title="Your teams">
      <SyncedBody>
        <QueryView query={teamList}>{(teams) => <TeamList teams={teams} />}</QueryView>
        <Button
          variant={teamList.data?.length === 0 ? 'filled' : 'quiet'}
          icon="add"
          label="Create team"
          onPress={() => navigation.navigate('CreateTeam')}
        />
        <Button
          icon="ticket-outline"
          label="Join with invite code"
          onPress={() => navigation.navigate('JoinTeam', {})}
        />
        {!hasSettingsTab && <AccountSection />}
      </SyncedBody>
    </Screen>
  );
}

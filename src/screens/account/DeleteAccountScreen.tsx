import type { ReactElement } from 'react';
import { QueryView } from '../../components/ui';
import { AccountDeletion } from '../../features/account/AccountDeletion';
import { Screen } from '../../features/shell/Screen';
import { SyncedBody } from '../../features/shell/SyncedBody';
import { OwnedTeams } from '../../features/team/OwnedTeams';
import { useTeamList } from '../../hooks/teams/useTeamList';

export function DeleteAccountScreen(): ReactElement {
  const teamList = useTeamList();
  return (
    <Screen title="Delete account">
      <SyncedBody>
        <QueryView query={teamList}>
          {(teams) => {
            const owned = teams.filter(({ role }) => role === 'owner');
            return owned.length > 0 ? <OwnedTeams teams={owned} /> : <AccountDeletion />;
          }}
        </QueryView>
      </SyncedBody>
    </Screen>
  );
}

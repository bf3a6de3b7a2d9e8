import type { ReactElement } from 'react';
import { QueryView, ScrollBody } from '../../components/ui';
import { AccountDeletion } from '../../features/account/AccountDeletion';
import { OwnedTeams } from '../../features/account/OwnedTeams';
import { Screen } from '../../features/shell/Screen';
import { usePullToRefresh } from '../../hooks/sync/usePullToRefresh';
import { useTeamList } from '../../hooks/teams/useTeamList';

export function DeleteAccountScreen(): ReactElement {
  const teamList = useTeamList();
  const refresh = usePullToRefresh();
  return (
    <Screen title="Delete account">
      <ScrollBody refresh={refresh}>
        <QueryView query={teamList}>
          {(teams) => {
            const owned = teams.filter(({ role }) => role === 'owner');
            return owned.length > 0 ? <OwnedTeams teams={owned} /> : <AccountDeletion />;
          }}
        </QueryView>
      </ScrollBody>
    </Screen>
  );
}

import type { ReactElement } from 'react';
import { ScrollBody } from '../../components/ui';
import { Drivers } from '../../features/drivers/Drivers';
import { Screen } from '../../features/shell/Screen';
import { CurrentTeam } from '../../features/team/CurrentTeam';
import { Invite } from '../../features/team/Invite';
import { Members } from '../../features/team/Members';
import { TeamControls } from '../../features/team/TeamControls';
import { usePullToRefresh } from '../../hooks/sync/usePullToRefresh';

export function TeamScreen(): ReactElement {
  const refresh = usePullToRefresh();
  return (
    <Screen title="Team">
      <ScrollBody refresh={refresh}>
        <CurrentTeam />
        <Drivers />
        <Members />
        <Invite />
        <TeamControls />
      </ScrollBody>
    </Screen>
  );
}

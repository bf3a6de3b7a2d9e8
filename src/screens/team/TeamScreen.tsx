import type { ReactElement } from 'react';
import { Drivers } from '../../features/drivers/Drivers';
import { Screen } from '../../features/shell/Screen';
import { SyncedBody } from '../../features/shell/SyncedBody';
import { CurrentTeam } from '../../features/team/CurrentTeam';
import { Invite } from '../../features/team/Invite';
import { Members } from '../../features/team/Members';
import { TeamControls } from '../../features/team/TeamControls';

export function TeamScreen(): ReactElement {
  return (
    <Screen title="Team">
      <SyncedBody>
        <CurrentTeam />
        <Drivers />
        <Members />
        <Invite />
        <TeamControls />
      </SyncedBody>
    </Screen>
  );
}

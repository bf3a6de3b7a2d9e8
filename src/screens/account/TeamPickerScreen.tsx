import type { ReactElement } from 'react';
import { Row, RowGroup, ScrollBody } from '../../components/ui';
import { Screen } from '../../features/shell/Screen';
import { useTeams } from '../../hooks/teams/useTeam';
import { useSelectTeam } from '../../hooks/teams/useTeamActions';

export function TeamPickerScreen(): ReactElement {
  const teams = useTeams();
  const selectTeam = useSelectTeam();
  return (
    <Screen title="Your teams">
      <ScrollBody>
        <RowGroup>
          {teams?.map((team) => (
            <Row
              key={team.id}
              icon="people-outline"
              title={team.name}
              onPress={() => selectTeam.mutate(team.id)}
            />
          ))}
        </RowGroup>
      </ScrollBody>
    </Screen>
  );
}

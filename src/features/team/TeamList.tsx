import type { ReactElement } from 'react';
import type { Team } from '../../../domain/teams';
import { Card, FailureNotice, Pill, Prompt, Row, RowGroup } from '../../components/ui';
import { useCurrentTeam } from '../../hooks/teams/useTeam';
import { useSelectTeam } from '../../hooks/teams/useTeamActions';
import { teamFacts } from './teamWording';
import { useGoHome } from './useGoHome';

export function TeamList({ teams }: { teams: readonly Team[] }): ReactElement {
  const currentId = useCurrentTeam()?.id;
  const selecting = useSelectTeam();
  const goHome = useGoHome();

  if (teams.length === 0) {
    return (
      <Card flush>
        <Prompt
          icon="people-outline"
          title="You’re not in a team yet"
          message="A team shares its sessions, setups and service. Start your own, or ask an owner for their invite code."
        />
      </Card>
    );
  }
  return (
    <>
      <RowGroup>
        {teams.map((team) => (
          <Row
            key={team.id}
            icon="people-outline"
            title={team.name}
            subtitle={teamFacts(team)}
            trailing={team.id === currentId && <Pill label="Current" tone="accent" />}
            onPress={team.id === currentId ? goHome : () => selecting.mutate(team.id)}
          />
        ))}
      </RowGroup>
      <FailureNotice error={selecting.error} />
    </>
  );
}

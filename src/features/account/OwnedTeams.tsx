import type { ReactElement } from 'react';
import type { Team } from '../../../domain/teams';
import { FailureNotice, Notice, Row, RowGroup, Section } from '../../components/ui';
import { useCurrentTeam } from '../../hooks/teams/useTeam';
import { useSelectTeam } from '../../hooks/teams/useTeamActions';
import { DeleteTeamRow } from '../team/DeleteTeamRow';
import { TransferOwnershipRow } from '../team/TransferOwnershipRow';

/** What an owner must do before their account can go, with the controls that do it. */
export function OwnedTeams({ teams }: { teams: Team[] }): ReactElement {
  const current = useCurrentTeam();
  const selecting = useSelectTeam();
  const which = teams.length === 1 ? 'your team' : 'each of these teams';
  return (
    <>
      <Notice
        tone="warning"
        message={`A team needs an owner. Before you delete your account, transfer ${which} to another member, or delete it.`}
      />
      {teams.map((team) => (
        <Section key={team.id} title={team.name}>
          {team.id === current?.id ? (
            <RowGroup>
              <TransferOwnershipRow />
              <DeleteTeamRow />
            </RowGroup>
          ) : (
            <RowGroup>
              <Row
                icon="swap-horizontal"
                title={`Open ${team.name}`}
                subtitle="Both are at the foot of its Team tab."
                onPress={() => selecting.mutate(team.id)}
              />
            </RowGroup>
          )}
        </Section>
      ))}
      <FailureNotice error={selecting.error} />
    </>
  );
}

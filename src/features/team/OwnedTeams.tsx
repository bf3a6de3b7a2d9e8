import type { ReactElement } from 'react';
import type { Team } from '../../../domain/teams';
import { Notice, Row, RowGroup } from '../../components/ui';
import { DeleteTeamRow } from './DeleteTeamRow';
import { teamFacts } from './teamWording';
import { TransferOwnershipRow } from './TransferOwnershipRow';

/** What an owner must do before their account can go, with the controls that do it. */
export function OwnedTeams({ teams }: { teams: Team[] }): ReactElement {
  const which = teams.length === 1 ? 'your team' : 'each of these teams';
  return (
    <>
      <Notice
        tone="warning"
        message={`A team needs an owner, so transfer or delete ${which} first. Then you can delete your account.`}
      />
      {teams.map((team) => (
        <RowGroup key={team.id}>
          <Row title={team.name} subtitle={teamFacts(team)} />
          <TransferOwnershipRow team={team} />
          <DeleteTeamRow team={team} />
        </RowGroup>
      ))}
    </>
  );
}

import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Row, RowGroup, Section } from '../../components/ui';
import { useTeam } from '../../hooks/teams/useTeam';
import { DeleteTeamRow } from './DeleteTeamRow';
import { LeaveTeamRow } from './LeaveTeamRow';
import { TransferOwnershipRow } from './TransferOwnershipRow';

export function TeamControls(): ReactElement {
  const navigation = useNavigation();
  const team = useTeam();
  if (team.role !== 'owner') {
    return (
      <RowGroup>
        <LeaveTeamRow />
      </RowGroup>
    );
  }
  return (
    <Section title="Manage team">
      <RowGroup>
        <Row
          icon="create-outline"
          title="Rename team"
          onPress={() => navigation.navigate('RenameTeam')}
        />
        <TransferOwnershipRow team={team} />
        <DeleteTeamRow team={team} />
      </RowGroup>
    </Section>
  );
}

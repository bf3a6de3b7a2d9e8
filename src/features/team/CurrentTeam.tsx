import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Button, Row, RowGroup } from '../../components/ui';
import { useTeam } from '../../hooks/teams/useTeam';
import { teamFacts } from './teamWording';

export function CurrentTeam(): ReactElement {
  const navigation = useNavigation();
  const team = useTeam();
  return (
    <RowGroup>
      <Row
        icon="people-outline"
        title={team.name}
        subtitle={teamFacts(team)}
        control={
          <Button
            variant="plain"
            label="Switch"
            spokenLabel="Switch team"
            onPress={() => navigation.navigate('TeamPicker')}
          />
        }
      />
    </RowGroup>
  );
}

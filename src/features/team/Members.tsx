import { useNavigation } from '@react-navigation/native';
import { sort } from 'd3-array';
import type { ReactElement } from 'react';
import { ROLES } from '../../../domain/roles';
import type { Member } from '../../../domain/teams';
import { Row, RowGroup, Section } from '../../components/ui';
import { joinFacts } from '../../helpers/format';
import { useUser } from '../../hooks/account/useAccount';
import { useDriver } from '../../hooks/drivers/useDrivers';
import { useTeam } from '../../hooks/teams/useTeam';
import { Avatar } from '../account/Avatar';
import { ROLE_NAMES } from './teamWording';

export function Members(): ReactElement {
  const members = sort(
    useTeam().members,
    ({ role }) => ROLES.indexOf(role),
    ({ displayName }) => displayName.toLowerCase(),
  );
  return (
    <Section title="Members">
      <RowGroup>
        {members.map((member) => (
          <MemberRow key={member.userId} {...member} />
        ))}
      </RowGroup>
    </Section>
  );
}

function MemberRow({ userId, displayName, role, driverId }: Member): ReactElement {
  const navigation = useNavigation();
  const isSelf = useUser().id === userId;
  const mayManage = useTeam().role === 'owner';
  const linked = useDriver(driverId).data?.driver;
  return (
    <Row
      leading={<Avatar name={displayName} />}
      title={isSelf ? `${displayName} (you)` : displayName}
      subtitle={joinFacts(ROLE_NAMES[role], linked && `Linked to ${linked.name}`)}
      onPress={mayManage ? () => navigation.navigate('Member', { userId }) : undefined}
    />
  );
}

import type { ReactElement } from 'react';
import { RecordScreen } from '../../features/shell/RecordScreen';
import { BackToTabs } from '../../features/team/BackToTabs';
import { MemberForm } from '../../features/team/MemberForm';
import { useDrivers } from '../../hooks/drivers/useDrivers';
import { useTeam } from '../../hooks/teams/useTeam';
import type { ScreenProps } from '../../navigation/routes';

export function MemberScreen({ route }: ScreenProps<'Member'>): ReactElement {
  const member = useTeam().members.find(({ userId }) => userId === route.params.userId);
  const drivers = useDrivers();

  if (!member) return <BackToTabs />;
  return (
    <RecordScreen subject="Member" query={drivers}>
      {(entries) => <MemberForm member={member} drivers={entries.map(({ driver }) => driver)} />}
    </RecordScreen>
  );
}

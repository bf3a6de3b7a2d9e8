import { useState, type ReactElement } from 'react';
import { Confirmation, Row } from '../../components/ui';
import { useTeam } from '../../hooks/teams/useTeam';
import { useLeaveTeam } from '../../hooks/teams/useTeamActions';

export function LeaveTeamRow(): ReactElement {
  const { name } = useTeam();
  const leaving = useLeaveTeam();
  const [asking, setAsking] = useState(false);
  return (
    <>
      <Row
        icon="exit-outline"
        iconColor="loss"
        title="Leave team"
        onPress={() => setAsking(true)}
      />
      {asking && (
        <Confirmation
          title={`Leave ${name}?`}
          message="The team leaves this phone, with anything that you haven’t sent yet. It keeps your notes and setups. To come back, you need an invite."
          confirmLabel="Leave team"
          onConfirm={leaving.mutateAsync}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}

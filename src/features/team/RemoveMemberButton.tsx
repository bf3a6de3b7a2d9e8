import { useState, type ReactElement } from 'react';
import type { Member } from '../../../domain/teams';
import { Button, Confirmation } from '../../components/ui';
import { useRemoveMember } from '../../hooks/teams/useTeamActions';

export function RemoveMemberButton({ member }: { member: Member }): ReactElement {
  const removing = useRemoveMember();
  const [asking, setAsking] = useState(false);
  return (
    <>
      <Button
        variant="danger"
        icon="person-remove-outline"
        label="Remove from team"
        onPress={() => setAsking(true)}
      />
      {asking && (
        <Confirmation
          title={`Remove ${member.displayName}?`}
          message="The team leaves their phone at its next sync, and the invite code is replaced. Their notes and setups stay."
          confirmLabel="Remove member"
          onConfirm={() => removing.mutateAsync(member.userId)}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}

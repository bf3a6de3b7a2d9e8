import type { ReactElement } from 'react';
import type { Member } from '../../../domain/teams';
import { ConfirmButton } from '../../components/ui';
import { useRemoveMember } from '../../hooks/teams/useTeamActions';

export function RemoveMemberButton({ member }: { member: Member }): ReactElement {
  const removing = useRemoveMember();
  return (
    <ConfirmButton
      label="Remove from team"
      icon="person-remove-outline"
      title={`Remove ${member.displayName}?`}
      message="The team leaves their phone at its next sync, and the invite code is replaced. Their notes and setups stay."
      confirmLabel="Remove member"
      onConfirm={() => removing.mutateAsync(member.userId)}
    />
  );
}

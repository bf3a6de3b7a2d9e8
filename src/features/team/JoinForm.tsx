import type { ReactElement } from 'react';
import { joinRequestSchema } from '../../../domain/teams';
import { useSchemaForm } from '../../components/form';
import { Notice, Row, RowGroup } from '../../components/ui';
import { useTeams } from '../../hooks/teams/useTeam';
import { useJoinTeam } from '../../hooks/teams/useTeamActions';
import { forgetPendingInvite } from '../account/usePendingInvite';
import { FormScreen } from '../shell/FormScreen';
import type { FoundInvite } from './InviteCodeForm';
import { RoleField } from './RoleField';
import { useGoHome } from './useGoHome';

export function JoinForm({ inviteCode, teamName, roles }: FoundInvite): ReactElement {
  const joining = useJoinTeam();
  const mayBeMember = useTeams()?.some(({ name }) => name === teamName);
  const form = useSchemaForm({
    schema: joinRequestSchema,
    defaultValues: { inviteCode, role: roles.length === 1 ? roles[0] : undefined },
    onSubmit(request) {
      // First, or the joined team's screens would open the invite again.
      forgetPendingInvite();
      return joining.mutateAsync(request);
    },
    onDone: useGoHome(),
  });

  return (
    <FormScreen title="Join a team" form={form} submitLabel="Join team">
      <RowGroup>
        <Row icon="people-outline" title={teamName} subtitle="You’re invited to this team." />
      </RowGroup>
      {mayBeMember && (
        <Notice message="You’re already in a team of this name. If it’s this one, joining opens it and you keep your role." />
      )}
      <RoleField
        form={form}
        name="role"
        label="Your role"
        hint="The owner can change it later."
        roles={roles}
      />
    </FormScreen>
  );
}

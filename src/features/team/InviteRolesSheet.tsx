import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { JOINABLE_ROLES, type JoinableRole } from '../../../domain/roles';
import { inviteRolesSchema } from '../../../domain/teams';
import { SubmitButton, useSchemaForm } from '../../components/form';
import { CheckRow, Labelled, RowGroup, Sheet } from '../../components/ui';
import { useTeam } from '../../hooks/teams/useTeam';
import { useSetInviteRoles } from '../../hooks/teams/useTeamActions';
import { ROLE_NAMES, ROLE_RIGHTS } from './teamWording';

export function InviteRolesSheet({ onClose }: { onClose: () => void }): ReactElement {
  const saving = useSetInviteRoles();
  const form = useSchemaForm({
    schema: inviteRolesSchema,
    defaultValues: { roles: useTeam().inviteRoles },
    onSubmit: ({ roles }) => saving.mutateAsync(roles),
    onDone: onClose,
  });
  const {
    field: { value: offered, onChange },
    fieldState,
  } = useController({ control: form.control, name: 'roles' });

  function toggle(pressed: JoinableRole): void {
    if (offered.includes(pressed)) onChange(offered.filter((role) => role !== pressed));
    else onChange(JOINABLE_ROLES.filter((role) => role === pressed || offered.includes(role)));
  }

  return (
    <Sheet title="Roles on offer" onClose={onClose}>
      <Labelled label="Whoever joins picks one of these" error={fieldState.error?.message}>
        <RowGroup>
          {JOINABLE_ROLES.map((role) => (
            <CheckRow
              key={role}
              role="checkbox"
              title={ROLE_NAMES[role]}
              subtitle={ROLE_RIGHTS[role]}
              checked={offered.includes(role)}
              onPress={() => toggle(role)}
            />
          ))}
        </RowGroup>
      </Labelled>
      <SubmitButton form={form} label="Save roles" />
    </Sheet>
  );
}

import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import type { Driver } from '../../../domain/records/driver';
import { JOINABLE_ROLES } from '../../../domain/roles';
import { memberChangeSchema, type Member } from '../../../domain/teams';
import { ChoiceField, useSchemaForm } from '../../components/form';
import { Card, Notice } from '../../components/ui';
import { useChangeMember } from '../../hooks/teams/useTeamActions';
import { FormScreen } from '../shell/FormScreen';
import { RemoveMemberButton } from './RemoveMemberButton';
import { RoleField } from './RoleField';

export function MemberForm({
  member,
  drivers,
}: {
  member: Member;
  drivers: Driver[];
}): ReactElement {
  const { userId, displayName, role } = member;
  const changing = useChangeMember();
  const form = useSchemaForm({
    schema: memberChangeSchema,
    defaultValues: {
      role: role === 'owner' ? undefined : role,
      // Until the next sync, a member can be linked to a driver who has been deleted.
      driverId: drivers.find(({ id }) => id === member.driverId)?.id ?? null,
    },
    onSubmit: (change) => changing.mutateAsync({ ...change, userId }),
    onDone: useNavigation().goBack,
  });

  return (
    <FormScreen
      title={displayName}
      form={form}
      submitLabel="Save member"
      below={role !== 'owner' && <RemoveMemberButton member={member} />}
    >
      {role === 'owner' ? (
        <Notice message="You own this team. To take another role, transfer ownership first." />
      ) : (
        <RoleField form={form} name="role" label="Role" roles={JOINABLE_ROLES} />
      )}
      <Card>
        <ChoiceField
          form={form}
          name="driverId"
          label="Linked driver"
          hint="The driver that this member is, or follows."
          options={[
            { value: null, label: 'None' },
            ...drivers.map(({ id, name }) => ({ value: id, label: name })),
          ]}
        />
      </Card>
    </FormScreen>
  );
}

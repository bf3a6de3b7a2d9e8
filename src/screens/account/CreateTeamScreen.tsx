import type { ReactElement } from 'react';
import { teamNameSchema } from '../../../domain/teams';
import { useSchemaForm } from '../../components/form';
import { Card, Text } from '../../components/ui';
import { FormScreen } from '../../features/shell/FormScreen';
import { TeamNameField } from '../../features/team/TeamNameField';
import { useCreateTeam } from '../../hooks/teams/useTeamActions';

export function CreateTeamScreen(): ReactElement {
  const form = useSchemaForm({
    schema: teamNameSchema,
    defaultValues: { name: '' },
    onSubmit: useCreateTeam().mutateAsync,
  });
  return (
    <FormScreen title="New team" form={form} submitLabel="Create team">
      <Text color="soft">
        You’ll be its owner, and can invite mechanics, coaches, drivers and parents.
      </Text>
      <Card>
        <TeamNameField form={form} />
      </Card>
    </FormScreen>
  );
}

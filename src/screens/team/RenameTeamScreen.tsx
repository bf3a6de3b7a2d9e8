import type { ReactElement } from 'react';
import { teamNameSchema } from '../../../domain/teams';
import { useSchemaForm } from '../../components/form';
import { Card } from '../../components/ui';
import { FormScreen } from '../../features/shell/FormScreen';
import { TeamNameField } from '../../features/team/TeamNameField';
import { useTeam } from '../../hooks/teams/useTeam';
import { useRenameTeam } from '../../hooks/teams/useTeamActions';
import type { ScreenProps } from '../../navigation/routes';

export function RenameTeamScreen({ navigation }: ScreenProps<'RenameTeam'>): ReactElement {
  const form = useSchemaForm({
    schema: teamNameSchema,
    defaultValues: { name: useTeam().name },
    onSubmit: useRenameTeam().mutateAsync,
    onDone: navigation.goBack,
  });
  return (
    <FormScreen title="Rename team" form={form} submitLabel="Save name">
      <Card>
        <TeamNameField form={form} />
      </Card>
    </FormScreen>
  );
}

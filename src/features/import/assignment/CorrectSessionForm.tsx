import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useSchemaForm } from '../../../components/form';
import { Notice } from '../../../components/ui';
import { formatDayAndClock, joinFacts } from '../../../helpers/format';
import type { AssignmentChoices } from '../../../hooks/imports/useAssignmentChoices';
import { useCorrectSession, type SessionToCorrect } from '../../../hooks/imports/useCorrectSession';
import { FormScreen } from '../../shell/FormScreen';
import { AssignmentFields } from './AssignmentFields';
import { assignmentSchema } from './assignmentForm';
import { previewOfSession } from '../runPreview';

interface Props extends SessionToCorrect {
  choices: AssignmentChoices;
}

export function CorrectSessionForm({ session, layout, choices }: Props): ReactElement {
  const navigation = useNavigation();
  const correcting = useCorrectSession(session.id);
  const form = useSchemaForm({
    schema: assignmentSchema,
    defaultValues: assignmentSchema.parse(session),
    onSubmit: correcting.mutateAsync,
    onDone: navigation.goBack,
  });

  return (
    <FormScreen
      title="Correct session"
      subtitle={joinFacts(formatDayAndClock(session.startedAt), session.fileName)}
      form={form}
      submitLabel="Save changes"
    >
      <AssignmentFields
        form={form}
        choices={choices}
        runs={[previewOfSession(session, layout)]}
        detection={null}
      />
      <Notice message="Lap times and notes stay as they are. Running hours move with the kart and engine." />
    </FormScreen>
  );
}

import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useSchemaForm } from '../../../components/form';
import type { AssignmentChoices } from '../../../hooks/imports/useAssignmentChoices';
import { useAnswerJobs } from '../../../hooks/imports/useImportActions';
import type { ImportJob } from '../../../services/imports/importJob';
import { FormScreen } from '../../shell/FormScreen';
import { AssignmentFields } from './AssignmentFields';
import { assignmentSchema, usualAssignment, whatIsLeftOf } from './assignmentForm';
import { previewOfJob } from '../runPreview';
import { useDetection } from './useDetection';

interface Props {
  job: ImportJob;
  choices: AssignmentChoices;
}

export function AssignRunForm({ job, choices }: Props): ReactElement {
  const navigation = useNavigation();
  const answering = useAnswerJobs();
  const detection = useDetection();
  const form = useSchemaForm({
    schema: assignmentSchema,
    defaultValues: job.assignment
      ? whatIsLeftOf(job.assignment, choices)
      : usualAssignment(choices),
    onSubmit: (assignment) =>
      answering.mutateAsync({ jobIds: [job.id], assignment, detection, isOverlapAccepted: false }),
    onDone: navigation.goBack,
  });

  return (
    <FormScreen title="Assign run" subtitle={job.fileName} form={form} submitLabel="Import run">
      <AssignmentFields
        form={form}
        choices={choices}
        runs={[previewOfJob(job)]}
        detection={detection}
      />
    </FormScreen>
  );
}

import type { ReactElement } from 'react';
import { Prompt } from '../../components/ui';
import { AssignRunForm } from '../../features/import/assignment/AssignRunForm';
import { WithChoices } from '../../features/import/assignment/WithChoices';
import { Screen } from '../../features/shell/Screen';
import { useImportJob } from '../../hooks/imports/useImportJobs';
import type { ScreenProps } from '../../navigation/routes';

export function AssignRunScreen({ route }: ScreenProps<'AssignRun'>): ReactElement {
  const job = useImportJob(route.params.jobId);
  if (!job) {
    return (
      <Screen title="Assign run">
        <Prompt icon="trash-outline" title="This import has been discarded" />
      </Screen>
    );
  }
  return (
    <WithChoices title="Assign run">
      {(choices) => <AssignRunForm job={job} choices={choices} />}
    </WithChoices>
  );
}

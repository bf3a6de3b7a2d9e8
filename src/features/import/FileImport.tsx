import type { ReactElement } from 'react';
import { Prompt } from '../../components/ui';
import type { AssignmentChoices } from '../../hooks/imports/useAssignmentChoices';
import { useAnswerJobs } from '../../hooks/imports/useImportActions';
import { useJobsOfVisit } from '../../hooks/imports/useImportJobs';
import { usePullToRefresh } from '../../hooks/sync/useSync';
import type { ImportJob } from '../../services/imports/importJob';
import { usualAssignment } from './assignment/assignmentForm';
import { FileChoices } from './files/FileChoices';
import { offerPickedFile } from './files/offeredFiles';
import { useFileSelection } from './files/useFileSelection';
import { ImportFrame } from './ImportFrame';
import { JobList } from './jobs/JobList';
import { PickFilesButton } from './PickFilesButton';

function awaitsAssignment({ stage, assignment, failure }: ImportJob): boolean {
  return stage === 'read' && assignment === null && failure === null;
}

interface Props {
  jobIds: string[];
  choices: AssignmentChoices;
}

export function FileImport({ jobIds, choices }: Props): ReactElement {
  const answering = useAnswerJobs();
  const refresh = usePullToRefresh();
  const jobs = useJobsOfVisit(jobIds).filter(({ source }) => source === null);
  const selection = useFileSelection(jobs.filter(awaitsAssignment).map(offerPickedFile));
  const selectedIds = selection.selected.map(({ item }) => item.id);

  return (
    <ImportFrame
      title="Import"
      subtitle="From files"
      refresh={refresh}
      choices={choices}
      usual={usualAssignment(choices)}
      runs={selection.selected.map(({ run }) => run)}
      onImport={(assignment, detection) =>
        answering.mutateAsync({ jobIds: selectedIds, assignment, detection })
      }
    >
      <JobList jobs={jobs.filter((job) => !awaitsAssignment(job))} />
      <FileChoices title="Files" selection={selection} />
      {jobs.length === 0 && (
        <Prompt
          icon="documents-outline"
          title="No files chosen"
          message="Kerbline reads AiM, Alfano, RaceBox, RaceChrono, VBO and CSV recordings."
        />
      )}
      <PickFilesButton
        variant="plain"
        label={jobs.length > 0 ? 'Choose more files' : 'Choose files'}
      />
    </ImportFrame>
  );
}

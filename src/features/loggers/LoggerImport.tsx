import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import type { Logger } from '../../../domain/records/logger';
import { Button } from '../../components/ui';
import type { AssignmentChoices } from '../../hooks/imports/useAssignmentChoices';
import { useAddLoggerFiles } from '../../hooks/imports/useImportActions';
import { useJobsOfVisit } from '../../hooks/imports/useImportJobs';
import { useListedFiles, useLoggerFiles } from '../../hooks/loggers/useLoggerFiles';
import { usualAssignment } from '../import/assignment/assignmentForm';
import { FileChoices } from '../import/files/FileChoices';
import { offerLoggerFile } from '../import/files/offeredFiles';
import { useFileSelection } from '../import/files/useFileSelection';
import { ImportFrame } from '../import/ImportFrame';
import { JobList } from '../import/jobs/JobList';
import { PickFilesButton } from '../import/PickFilesButton';
import { LoggerConnection } from './LoggerConnection';
import { NetworkAccessHelp } from './NetworkAccessHelp';

interface Props {
  logger: Logger;
  choices: AssignmentChoices;
}

export function LoggerImport({ logger, choices }: Props): ReactElement {
  const { id: loggerId } = logger;
  const navigation = useNavigation();
  const adding = useAddLoggerFiles();
  const query = useLoggerFiles(loggerId);
  const jobs = useJobsOfVisit().filter(({ source }) => source?.loggerId === loggerId);
  const withoutCard = useListedFiles(loggerId, query.data).filter(
    ({ jobId }) => !jobs.some(({ id }) => id === jobId),
  );
  const selection = useFileSelection(withoutCard.map(offerLoggerFile));
  const files = selection.selected.map(({ item }) => item);

  return (
    <ImportFrame
      title="Import"
      subtitle={logger.name}
      actions={
        <Button
          variant="plain"
          label="Loggers"
          onPress={() => navigation.navigate('Loggers', undefined, { pop: true })}
        />
      }
      refresh={{ refreshing: query.isRefetching, onRefresh: () => void query.refetch() }}
      choices={choices}
      usual={usualAssignment(choices, logger)}
      runs={selection.selected.map(({ run }) => run)}
      onImport={(assignment, detection) =>
        adding.mutateAsync({ loggerId, files, assignment, detection })
      }
    >
      <JobList jobs={jobs} />
      <LoggerConnection query={query} logger={logger} />
      <FileChoices title="On the logger" selection={selection} />
      {files.length === 0 && <PickFilesButton variant="plain" />}
      {query.isLoadingError && <NetworkAccessHelp />}
    </ImportFrame>
  );
}

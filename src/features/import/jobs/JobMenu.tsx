import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { Button, FailureNotice, IconButton, Sheet } from '../../../components/ui';
import { useAnswerJobs, useExportJob } from '../../../hooks/imports/useImportActions';
import { useMayWrite } from '../../../hooks/teams/useTeam';
import type { ImportJob } from '../../../services/imports/importJob';
import { DiscardJobSheet } from './DiscardJobSheet';

/** All that can be done with a run that is no session yet. */
export function JobMenu({ job }: { job: ImportJob }): ReactElement {
  const navigation = useNavigation();
  const mayImport = useMayWrite('session');
  const retrying = useAnswerJobs();
  const exporting = useExportJob();
  const [sheet, setSheet] = useState<'menu' | 'discard' | null>(null);
  const close = (): void => setSheet(null);

  function assign(): void {
    close();
    navigation.navigate('AssignRun', { jobId: job.id });
  }

  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        color="soft"
        label={`More for ${job.fileName}`}
        onPress={() => setSheet('menu')}
      />
      {sheet === 'menu' && (
        <Sheet title={job.fileName} onClose={close}>
          <FailureNotice error={retrying.error ?? exporting.error} />
          {mayImport && job.failure && (
            <Button
              icon="refresh"
              label="Retry"
              onPress={() => retrying.mutate({ jobIds: [job.id] }, { onSuccess: close })}
            />
          )}
          {mayImport && job.assignment && (
            <Button icon="create-outline" label="Assign again" onPress={assign} />
          )}
          {job.stage !== 'download' && (
            <Button
              icon="share-outline"
              label="Export file"
              busy={exporting.isPending}
              onPress={() => exporting.mutate(job)}
            />
          )}
          <Button
            variant="danger"
            icon="trash-outline"
            label="Discard"
            onPress={() => setSheet('discard')}
          />
        </Sheet>
      )}
      {sheet === 'discard' && <DiscardJobSheet job={job} onClose={close} />}
    </>
  );
}

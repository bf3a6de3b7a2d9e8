import { isFuture } from 'date-fns/isFuture';
import { useState, type ReactElement } from 'react';
import { Button, DateSelect, FailureNotice, Sheet, Text } from '../../../components/ui';
import { useAnswerJobs } from '../../../hooks/imports/useImportActions';
import type { ImportJob } from '../../../services/imports/importJob';

interface Props {
  job: ImportJob;
  onClose: () => void;
}

export function RunDateSheet({ job, onClose }: Props): ReactElement {
  const [start, setStart] = useState(() => new Date());
  const answering = useAnswerJobs();
  const error = isFuture(start) ? 'Choose a time that has passed' : undefined;

  function save(): void {
    answering.mutate(
      { jobIds: [job.id], enteredStart: start.toISOString() },
      { onSuccess: onClose },
    );
  }

  return (
    <Sheet title="When did this run start?" onClose={onClose}>
      <Text color="soft">The time decides its setup, and which service it counts towards.</Text>
      <DateSelect label="Date" mode="date" value={start} onChange={setStart} />
      <DateSelect label="Time" mode="time" value={start} onChange={setStart} error={error} />
      <FailureNotice error={answering.error} />
      <Button
        variant="filled"
        label="Save date"
        busy={answering.isPending}
        disabled={error !== undefined}
        onPress={save}
      />
    </Sheet>
  );
}

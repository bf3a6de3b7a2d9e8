import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { Button, FailureNotice } from '../../../components/ui';
import { useAnswerJobs } from '../../../hooks/imports/useImportActions';
import type { Answers, ImportJob } from '../../../services/imports/importJob';
import type { Question } from '../../../services/imports/questions';
import { CircuitQuestion } from './CircuitQuestion';
import { DiscardJobSheet } from './DiscardJobSheet';
import { RunDateSheet } from './RunDateSheet';

interface Props {
  job: ImportJob;
  question: Question | null;
}

/** The buttons that get a failed or waiting import going again. */
export function JobNextStep({ job, question }: Props): ReactElement {
  const navigation = useNavigation();
  const answering = useAnswerJobs();
  const [sheet, setSheet] = useState<'date' | 'discard' | null>(null);
  const answer = (answers: Partial<Answers>): void =>
    answering.mutate({ jobIds: [job.id], ...answers });

  return (
    <>
      <FailureNotice error={answering.error} />
      {job.failure && !job.failure.isBadFile && !question && (
        <Button icon="refresh" label="Retry" onPress={() => answer({})} />
      )}
      {question?.kind === 'assignment' && (
        <Button
          label="Assign run"
          onPress={() => navigation.navigate('AssignRun', { jobId: job.id })}
        />
      )}
      {question?.kind === 'date' && <Button label="Enter date" onPress={() => setSheet('date')} />}
      {question?.kind === 'circuit' && (
        <CircuitQuestion job={job} isUnlisted={question.isUnlisted} onAnswer={answer} />
      )}
      {question?.kind === 'overlap' && (
        <Button label="Import anyway" onPress={() => answer({ isOverlapAccepted: true })} />
      )}
      {(question?.kind === 'overlap' || job.failure?.isBadFile) && (
        <Button variant="danger" label="Discard" onPress={() => setSheet('discard')} />
      )}
      {sheet === 'date' && <RunDateSheet job={job} onClose={() => setSheet(null)} />}
      {sheet === 'discard' && <DiscardJobSheet job={job} onClose={() => setSheet(null)} />}
    </>
  );
}

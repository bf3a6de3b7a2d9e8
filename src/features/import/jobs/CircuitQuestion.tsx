import { useState, type ReactElement } from 'react';
import { Button } from '../../../components/ui';
import type { Answers, ImportJob } from '../../../services/imports/importJob';
import { CircuitSheet } from '../assignment/CircuitSheet';
import { previewOfJob } from '../runPreview';
import { useAddCircuit } from '../assignment/useAddCircuit';

interface Props {
  job: ImportJob;
  isUnlisted: boolean;
  onAnswer: (answers: Partial<Answers>) => void;
}

export function CircuitQuestion({ job, isUnlisted, onAnswer }: Props): ReactElement {
  const [picking, setPicking] = useState(false);
  const addCircuit = useAddCircuit();
  const run = previewOfJob(job);
  const choose = (circuitId: string | null): void =>
    onAnswer({ assignment: job.assignment && { ...job.assignment, circuitId } });

  return (
    <>
      {isUnlisted && (
        <Button icon="add" label="Add this circuit" onPress={() => choose(addCircuit(run))} />
      )}
      <Button
        variant={isUnlisted ? 'plain' : 'quiet'}
        label="Choose circuit"
        onPress={() => setPicking(true)}
      />
      {picking && <CircuitSheet run={run} onChoose={choose} onClose={() => setPicking(false)} />}
    </>
  );
}

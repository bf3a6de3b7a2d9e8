import type { ReactElement } from 'react';
import { Notice } from '../../components/ui';
import type { LapProblem } from '../../services/analysis/analyseLaps';
import type { Selection } from '../../services/analysis/selection';

const PART_LAP_NAMES = { out: 'Out-lap', in: 'In-lap' };

function nameOf({ lap }: LapProblem, { laps }: Selection): string {
  if (!laps.some((selected) => selected.lap.id === lap.id)) return 'Reference';
  return lap.kind === 'full' ? `Lap ${lap.number}` : PART_LAP_NAMES[lap.kind];
}

interface Props {
  problems: LapProblem[];
  selection: Selection;
  onRetry: () => void;
}

/** Why each missing lap is missing. */
export function LapProblems({ problems, selection, onRetry }: Props): ReactElement {
  return (
    <>
      {problems.map((problem) => (
        <Notice
          key={problem.lap.id}
          tone="warning"
          message={`${nameOf(problem, selection)}: ${problem.failure.message}`}
          action={
            problem.failure.kind === 'invalid' ? undefined : { label: 'Retry', onPress: onRetry }
          }
        />
      ))}
    </>
  );
}

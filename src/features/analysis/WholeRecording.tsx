import type { ReactElement } from 'react';
import type { Session } from '../../../domain/records/session';
import { Problem, ProgressBar, Prompt } from '../../components/ui';
import { useWholeRun } from '../../hooks/analysis/useWholeRun';
import { MOST_LINE_POINTS } from '../map/mapPath';
import { RunReplay } from './replay/RunReplay';

export function WholeRecording({ session }: { session: Session }): ReactElement {
  const { query, fractionDone } = useWholeRun(session, MOST_LINE_POINTS);
  if (query.data) return <RunReplay run={query.data} />;
  if (query.error) return <Problem error={query.error} onRetry={query.refetch} />;
  if (query.data === null) {
    return (
      <Prompt
        icon="navigate-outline"
        title="This recording has no GPS"
        message="The logger had no position, as happens indoors, so there is nothing to map."
      />
    );
  }
  return (
    <Prompt icon="map-outline" title="Reading the recording">
      <ProgressBar label="Reading the recording" fraction={fractionDone} />
    </Prompt>
  );
}

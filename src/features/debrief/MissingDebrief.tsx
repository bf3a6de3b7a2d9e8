import type { ReactElement } from 'react';
import { Button, LoadingBlocks, Row, RowGroup } from '../../components/ui';
import type { DebriefState } from '../../hooks/debrief/useDebrief';
import { isFailure, messageOf } from '../../lib/errors';
import { OBSTACLE_WORDING } from './cardWording';

function FailureRow({ error, onRetry }: { error: Error; onRetry: () => void }): ReactElement {
  const offline = isFailure(error, 'offline');
  return (
    <Row
      icon={offline ? 'cloud-offline-outline' : 'alert-circle-outline'}
      iconColor="soft"
      title={offline ? 'These laps aren’t on the phone yet' : 'These laps can’t be measured'}
      subtitle={offline ? 'They come as soon as you are online.' : messageOf(error)}
      control={
        !isFailure(error, 'invalid') && <Button variant="plain" label="Retry" onPress={onRetry} />
      }
    />
  );
}

interface Props {
  state: DebriefState;
  loadingHeight: number;
}

/** Stands in for what the laps' samples would tell. It is one row, to leave the page to the rest. */
export function MissingDebrief({ state, loadingHeight }: Props): ReactElement {
  const { obstacle, query } = state;
  if (!obstacle && !query.error) return <LoadingBlocks count={1} height={loadingHeight} />;
  return (
    <RowGroup>
      {obstacle && <Row icon="flag-outline" iconColor="soft" {...OBSTACLE_WORDING[obstacle]} />}
      {query.error && <FailureRow error={query.error} onRetry={query.refetch} />}
    </RowGroup>
  );
}

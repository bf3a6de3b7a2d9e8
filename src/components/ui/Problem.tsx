import type { ReactElement } from 'react';
import { isFailure, messageOf } from '../../lib/errors';
import { Button } from './Button';
import { Prompt } from './Prompt';

/** The error or offline state of a view that couldn't load. */
export function Problem({ error, onRetry }: { error: unknown; onRetry: () => void }): ReactElement {
  const offline = isFailure(error, 'offline');
  return (
    <Prompt
      icon={offline ? 'cloud-offline-outline' : 'alert-circle-outline'}
      title={offline ? 'You’re offline' : 'This can’t be shown'}
      message={messageOf(error)}
    >
      {!isFailure(error, 'invalid') && <Button label="Retry" onPress={onRetry} />}
    </Prompt>
  );
}

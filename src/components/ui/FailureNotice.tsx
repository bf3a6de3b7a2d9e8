import type { ReactElement } from 'react';
import { isFailure, messageOf } from '../../lib/errors';
import { Notice } from './Notice';

/** Why an action failed, with Retry where trying again could help. Nothing without an error. */
export function FailureNotice({
  error,
  onRetry,
}: {
  error: unknown;
  onRetry?: () => void;
}): ReactElement | null {
  if (!error) return null;
  const mayRetry = onRetry && !isFailure(error, 'refused', 'invalid');
  return (
    <Notice
      tone="loss"
      message={messageOf(error)}
      action={mayRetry ? { label: 'Retry', onPress: onRetry } : undefined}
    />
  );
}

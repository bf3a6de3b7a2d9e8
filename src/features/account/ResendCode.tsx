import type { ReactElement } from 'react';
import { Button, FailureNotice, Notice } from '../../components/ui';
import { useRequestReset } from '../../hooks/account/useAccountActions';

export function ResendCode({ email }: { email: string }): ReactElement {
  const request = useRequestReset();
  const send = (): void => request.mutate({ email });
  return (
    <>
      {request.isSuccess && (
        <Notice tone="gain" message="A new code is on its way. The earlier one no longer works." />
      )}
      <FailureNotice error={request.error} onRetry={send} />
      <Button variant="plain" label="Send a new code" busy={request.isPending} onPress={send} />
    </>
  );
}

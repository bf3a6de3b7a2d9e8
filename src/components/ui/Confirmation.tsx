import { useMutation } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import { Button } from './Button';
import { FailureNotice } from './FailureNotice';
import { Sheet } from './Sheet';
import { Text } from './Text';

interface Props {
  title: string;
  message: string;
  confirmLabel: string;
  /** The sheet waits for this, then closes. If it fails, the sheet stays and says why. */
  onConfirm: () => unknown;
  onClose: () => void;
  cancelLabel?: string;
  /** Gentler choices, shown above the confirming button. */
  children?: ReactNode;
}

/** Asks before a step that can't be undone. */
export function Confirmation({
  title,
  message,
  confirmLabel,
  onConfirm,
  onClose,
  cancelLabel = 'Cancel',
  children,
}: Props): ReactElement {
  const confirming = useMutation({ mutationFn: async () => onConfirm() });
  const confirm = (): void => confirming.mutate(undefined, { onSuccess: () => onClose() });

  return (
    <Sheet title={title} onClose={onClose}>
      <Text color="soft">{message}</Text>
      <FailureNotice error={confirming.error} onRetry={confirm} />
      {children}
      <Button variant="danger" label={confirmLabel} busy={confirming.isPending} onPress={confirm} />
      <Button variant="plain" label={cancelLabel} onPress={onClose} />
    </Sheet>
  );
}

import type { ComponentProps, ReactElement } from 'react';
import { Button, FailureNotice } from '../../components/ui';
import { usePickFiles } from '../../hooks/imports/useTakeFiles';
import { useShowTakenFiles } from './useShowTakenFiles';

type Props = Partial<Pick<ComponentProps<typeof Button>, 'label' | 'variant'>>;

export function PickFilesButton({ label = 'Import from files', variant }: Props): ReactElement {
  const picking = usePickFiles();
  const { show, refusals } = useShowTakenFiles();
  return (
    <>
      <FailureNotice error={picking.error} />
      <Button
        icon="folder-open-outline"
        label={label}
        variant={variant}
        busy={picking.isPending}
        onPress={() => picking.mutate(undefined, { onSuccess: show })}
      />
      {refusals}
    </>
  );
}

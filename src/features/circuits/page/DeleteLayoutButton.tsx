import type { ReactElement } from 'react';
import type { Layout } from '../../../../domain/records/circuit';
import { ConfirmButton } from '../../../components/ui';
import { useDeleteLayout } from '../../../hooks/circuits/useCircuitEdits';

export function DeleteLayoutButton({
  layout,
  name,
}: {
  layout: Layout;
  name: string;
}): ReactElement {
  const deleting = useDeleteLayout();
  return (
    <ConfirmButton
      label="Delete layout"
      title={`Delete the layout “${name}”?`}
      message="Its start line and corners are deleted for the whole team. The next run on this course draws a new layout."
      onConfirm={() => deleting.mutateAsync(layout)}
    />
  );
}

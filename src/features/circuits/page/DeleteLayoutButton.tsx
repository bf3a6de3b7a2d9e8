import { useState, type ReactElement } from 'react';
import type { Layout } from '../../../../domain/records/circuit';
import { Button, Confirmation } from '../../../components/ui';
import { useDeleteLayout } from '../../../hooks/circuits/useCircuitEdits';

export function DeleteLayoutButton({
  layout,
  name,
}: {
  layout: Layout;
  name: string;
}): ReactElement {
  const deleting = useDeleteLayout();
  const [asking, setAsking] = useState(false);
  return (
    <>
      <Button
        variant="danger"
        icon="trash-outline"
        label="Delete layout"
        onPress={() => setAsking(true)}
      />
      {asking && (
        <Confirmation
          title={`Delete the layout “${name}”?`}
          message="Its start line and corners go for the whole team. The next run on this course draws a new layout."
          confirmLabel="Delete layout"
          onConfirm={() => deleting.mutateAsync(layout)}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}

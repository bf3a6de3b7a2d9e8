import { useState, type ReactElement } from 'react';
import { Button, Confirmation } from '../../components/ui';
import type { DriverEntry } from '../../hooks/drivers/useDrivers';
import { useRemoveRecord } from '../../hooks/records/useEdits';
import { driverDeletionWarning } from './driverWording';

export function DeleteDriverButton({ driver, sessionCount }: DriverEntry): ReactElement {
  const removing = useRemoveRecord();
  const [asking, setAsking] = useState(false);
  return (
    <>
      <Button
        variant="danger"
        icon="trash-outline"
        label="Delete driver"
        onPress={() => setAsking(true)}
      />
      {asking && (
        <Confirmation
          title={`Delete ${driver.name}?`}
          message={driverDeletionWarning(sessionCount)}
          confirmLabel="Delete driver"
          onConfirm={() => removing.mutateAsync({ kind: 'driver', id: driver.id })}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}

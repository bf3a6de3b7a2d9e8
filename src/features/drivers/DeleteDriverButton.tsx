import type { ReactElement } from 'react';
import { ConfirmButton } from '../../components/ui';
import type { DriverEntry } from '../../hooks/drivers/useDrivers';
import { useRemoveRecord } from '../../hooks/records/useEdits';
import { driverDeletionWarning } from './driverWording';

export function DeleteDriverButton({ driver, sessionCount }: DriverEntry): ReactElement {
  const removing = useRemoveRecord();
  return (
    <ConfirmButton
      label="Delete driver"
      title={`Delete ${driver.name}?`}
      message={driverDeletionWarning(sessionCount)}
      onConfirm={() => removing.mutateAsync({ kind: 'driver', id: driver.id })}
    />
  );
}

import type { ReactElement } from 'react';
import { DriverForm } from '../../features/drivers/DriverForm';
import { RecordScreen } from '../../features/shell/RecordScreen';
import { BackToTabs } from '../../features/team/BackToTabs';
import { useDriver } from '../../hooks/drivers/useDrivers';
import type { ScreenProps } from '../../navigation/routes';

export function DriverFormScreen({ route }: ScreenProps<'DriverForm'>): ReactElement {
  const { driverId = null } = route.params;
  const driver = useDriver(driverId);

  if (driverId === null) return <DriverForm />;
  if (driver.data === null) return <BackToTabs />;
  return (
    <RecordScreen subject="Driver" query={driver}>
      {(entry) => <DriverForm entry={entry} />}
    </RecordScreen>
  );
}

import type { ReactElement } from 'react';
import { driverFacts } from '../../features/drivers/driverWording';
import { DriverPage } from '../../features/progress/DriverPage';
import { EditButton } from '../../features/shell/EditButton';
import { RecordScreen } from '../../features/shell/RecordScreen';
import { Screen } from '../../features/shell/Screen';
import { useDriverProgress } from '../../hooks/sessions/useDriverProgress';
import type { ScreenProps } from '../../navigation/routes';

export function DriverScreen({ route, navigation }: ScreenProps<'Driver'>): ReactElement {
  const { driverId } = route.params;
  return (
    <RecordScreen subject="Driver" query={useDriverProgress(driverId)}>
      {(progress) => (
        <Screen
          title={progress.driver.name}
          subtitle={driverFacts(progress.driver)}
          actions={
            <EditButton
              kind="driver"
              label="Edit driver"
              onPress={() => navigation.navigate('DriverForm', { driverId })}
            />
          }
        >
          <DriverPage {...progress} />
        </Screen>
      )}
    </RecordScreen>
  );
}

import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Row, RowGroup } from '../../components/ui';
import { useLinkedDriver } from '../../hooks/sessions/useLinkedDriver';

/** Takes a driver, or their parent, to the driver's page in one tap. */
export function ProgressLink(): ReactElement | null {
  const navigation = useNavigation();
  const driver = useLinkedDriver();
  if (!driver) return null;
  return (
    <RowGroup>
      <Row
        icon="analytics-outline"
        title="Best laps and progress"
        subtitle={driver.name}
        onPress={() => navigation.navigate('Driver', { driverId: driver.id })}
      />
    </RowGroup>
  );
}

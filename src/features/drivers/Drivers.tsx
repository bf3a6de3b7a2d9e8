import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { EmptyRow, PendingPill, QueryView, Row, RowGroup, Section } from '../../components/ui';
import { formatCount, joinFacts } from '../../helpers/format';
import { useDrivers, type DriverEntry } from '../../hooks/drivers/useDrivers';
import { useMayWrite } from '../../hooks/teams/useTeam';
import { NumberPlate } from './NumberPlate';

export function Drivers(): ReactElement {
  const navigation = useNavigation();
  const drivers = useDrivers();
  const mayAdd = useMayWrite('driver');
  const add = { label: 'Add driver', onPress: () => navigation.navigate('DriverForm', {}) };
  return (
    <Section title="Drivers" action={mayAdd ? add : undefined}>
      <QueryView query={drivers}>
        {(entries) =>
          entries.length === 0 ? (
            <NoDrivers mayAdd={mayAdd} />
          ) : (
            <RowGroup>
              {entries.map((entry) => (
                <DriverRow key={entry.driver.id} {...entry} />
              ))}
            </RowGroup>
          )
        }
      </QueryView>
    </Section>
  );
}

function NoDrivers({ mayAdd }: { mayAdd: boolean }): ReactElement {
  return (
    <EmptyRow
      icon="speedometer-outline"
      title="No drivers yet"
      subtitle={
        mayAdd
          ? 'Add everyone who races for the team. They don’t need an account.'
          : 'The team’s owner adds the drivers.'
      }
    />
  );
}

function DriverRow({ driver, sessionCount, pending }: DriverEntry): ReactElement {
  const navigation = useNavigation();
  return (
    <Row
      leading={<NumberPlate number={driver.number} />}
      title={driver.name}
      subtitle={joinFacts(driver.category, formatCount(sessionCount, 'session'))}
      trailing={pending && <PendingPill />}
      onPress={() => navigation.navigate('Driver', { driverId: driver.id })}
    />
  );
}

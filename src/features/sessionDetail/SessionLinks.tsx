import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Row, RowGroup } from '../../components/ui';
import { joinFacts } from '../../helpers/format';
import type { SessionDetail } from '../../services/sessionDetail/sessionDetail';
import { SetupRow } from './SetupRow';

/** Who drove what, and where. Each leads to its own page. */
export function SessionLinks({ detail }: { detail: SessionDetail }): ReactElement {
  const navigation = useNavigation();
  const { session, driver, kart, engine, setup, circuitName, layout } = detail;
  return (
    <RowGroup>
      {driver && (
        <Row
          icon="person-outline"
          title={driver.name}
          subtitle={joinFacts('Driver', driver.category)}
          onPress={() => navigation.navigate('Driver', { driverId: driver.id })}
        />
      )}
      {kart && (
        <Row
          icon="car-sport-outline"
          title={kart.name}
          subtitle={joinFacts('Kart', kart.chassis)}
          onPress={() => navigation.navigate('Kart', { vehicleId: kart.id })}
        />
      )}
      {setup && <SetupRow setup={setup} />}
      {engine && (
        <Row
          icon="cog-outline"
          title={engine.model}
          subtitle={joinFacts('Engine', engine.serial)}
          onPress={() => navigation.navigate('Engine', { engineId: engine.id })}
        />
      )}
      <Row
        icon="flag-outline"
        title={circuitName}
        subtitle={joinFacts('Circuit', layout?.name)}
        onPress={() =>
          navigation.navigate('Circuit', { circuitId: session.circuitId, layoutId: layout?.id })
        }
      />
    </RowGroup>
  );
}

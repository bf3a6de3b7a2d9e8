import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { CappedRows, Row, Section, Text } from '../../../components/ui';
import { formatDay, formatDelta, formatLapTime, joinFacts } from '../../../helpers/format';
import type { DriverBest, Results } from '../../../services/circuits/circuitDetail';
import { SessionRows } from '../../sessions/SessionRows';

export function TeamResults({ sessions, bests }: Results): ReactElement {
  return (
    <>
      {bests.length > 0 && <DriverBests bests={bests} />}
      <Section title="Sessions">
        <SessionRows
          sessions={sessions}
          under="circuit"
          whenEmpty="Imported runs show here, with each driver’s best lap."
        />
      </Section>
    </>
  );
}

function DriverBests({ bests }: { bests: DriverBest[] }): ReactElement {
  const navigation = useNavigation();
  const fastest = bests[0].lap;
  return (
    <Section title="Best laps">
      <CappedRows
        items={bests}
        keyOf={({ driver }) => driver.id}
        renderRow={({ driver, session, lap }) => (
          <Row
            title={driver.name}
            subtitle={joinFacts(
              lap === fastest ? 'Team best' : `${formatDelta(lap.timeMs - fastest.timeMs)} s`,
              formatDay(session.startedAt),
            )}
            trailing={
              <Text variant="heading" color={lap === fastest ? 'best' : 'text'} tabular>
                {formatLapTime(lap.timeMs)}
              </Text>
            }
            onPress={() => navigation.navigate('Session', { sessionId: session.id })}
          />
        )}
      />
    </Section>
  );
}

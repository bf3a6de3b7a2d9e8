import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { CappedRows, Row, RowGroup, Section, Text } from '../../../components/ui';
import { formatDay, formatDelta, formatLapTime, joinFacts } from '../../../helpers/format';
import type { DriverBest, Results } from '../../../services/circuits/circuitDetail';
import { SessionRow } from '../../sessions/SessionRow';

export function TeamResults({ sessions, bests }: Results): ReactElement {
  return (
    <>
      {bests.length > 0 && <DriverBests bests={bests} />}
      <Section title="Sessions">
        {sessions.length === 0 ? (
          <RowGroup>
            <Row
              icon="stopwatch-outline"
              title="No sessions here yet"
              subtitle="Imported runs show here, with each driver’s best lap."
            />
          </RowGroup>
        ) : (
          <CappedRows
            items={sessions}
            keyOf={({ id }) => id}
            renderRow={({ id }) => <SessionRow sessionId={id} under="circuit" />}
          />
        )}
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

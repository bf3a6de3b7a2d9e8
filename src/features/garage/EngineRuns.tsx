import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { CappedRows, EmptyRow, Row, Section, Text } from '../../components/ui';
import { formatCount, formatDayAndClock, joinFacts } from '../../helpers/format';
import type { EngineLog, EngineRun } from '../../services/garage/engines';
import { formatRunningTime } from './timeWording';

export function EngineRuns({ runs, earlierRunCount }: EngineLog): ReactElement {
  return (
    <Section title="Runs">
      {runs.length === 0 ? (
        <EmptyRow
          icon="stopwatch-outline"
          title={earlierRunCount > 0 ? 'No runs since the reading' : 'No runs yet'}
          subtitle="A session that is imported with this engine shows here."
        />
      ) : (
        <CappedRows
          items={runs}
          keyOf={({ run }) => run.id}
          renderRow={(run) => <RunRow {...run} />}
        />
      )}
      {earlierRunCount > 0 && (
        <Text variant="label" color="soft">
          {`The reading already includes ${formatCount(earlierRunCount, 'earlier run')}.`}
        </Text>
      )}
    </Section>
  );
}

function RunRow({ run, kartName, hasSession }: EngineRun): ReactElement {
  const navigation = useNavigation();
  return (
    <Row
      icon="stopwatch-outline"
      title={formatDayAndClock(run.startedAt)}
      subtitle={joinFacts(kartName, !hasSession && 'Session deleted')}
      trailing={<Text tabular>{formatRunningTime(run.durationMs)}</Text>}
      onPress={hasSession ? () => navigation.navigate('Session', { sessionId: run.id }) : undefined}
    />
  );
}

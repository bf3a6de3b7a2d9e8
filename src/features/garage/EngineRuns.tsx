import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { CappedRows, Notice, Row, Section, Text } from '../../components/ui';
import { formatCount, formatDayAndClock, joinFacts } from '../../helpers/format';
import type { EngineLog, EngineRun } from '../../services/garage/engines';
import { formatRunningTime } from './timeWording';

export function EngineRuns({ runs, earlierRunCount }: EngineLog): ReactElement {
  return (
    <Section title="Runs">
      {runs.length === 0 ? (
        <Notice message="Choose this engine when you import a session, and its run shows here." />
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

import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import type { Session } from '../../../domain/records/session';
import { Row, RowGroup, Section } from '../../components/ui';
import { SessionRow } from '../sessions/SessionRow';

export function RecentSessions({ sessions }: { sessions: Session[] }): ReactElement {
  const navigation = useNavigation();
  const seeAll = {
    label: 'All sessions',
    onPress: () => navigation.navigate('Tabs', { screen: 'Sessions' }),
  };

  return (
    <Section title="Recent sessions" action={sessions.length > 0 ? seeAll : undefined}>
      <RowGroup>
        {sessions.map(({ id }) => (
          <SessionRow key={id} sessionId={id} />
        ))}
        {sessions.length === 0 && (
          <Row
            icon="stopwatch-outline"
            title="No sessions yet"
            subtitle="Runs show here as soon as they are imported."
          />
        )}
      </RowGroup>
    </Section>
  );
}

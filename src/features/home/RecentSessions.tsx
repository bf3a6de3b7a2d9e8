import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { QueryView, Row, RowGroup, Section } from '../../components/ui';
import { useRecentSessions } from '../../hooks/home/useHome';
import { SessionRow } from '../sessions/SessionRow';

export function RecentSessions(): ReactElement {
  const navigation = useNavigation();
  const query = useRecentSessions();
  const seeAll = {
    label: 'All sessions',
    onPress: () => navigation.navigate('Tabs', { screen: 'Sessions' }),
  };

  return (
    <Section title="Recent sessions" action={query.data?.length ? seeAll : undefined}>
      <QueryView query={query}>
        {(sessions) => (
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
        )}
      </QueryView>
    </Section>
  );
}

import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import type { Session } from '../../../domain/records/session';
import { Section } from '../../components/ui';
import { SessionRows } from '../sessions/SessionRows';

export function RecentSessions({ sessions }: { sessions: Session[] }): ReactElement {
  const navigation = useNavigation();
  const seeAll = {
    label: 'All sessions',
    onPress: () => navigation.navigate('Tabs', { screen: 'Sessions' }),
  };

  return (
    <Section title="Recent sessions" action={sessions.length > 0 ? seeAll : undefined}>
      <SessionRows sessions={sessions} whenEmpty="Runs show here as soon as they are imported." />
    </Section>
  );
}

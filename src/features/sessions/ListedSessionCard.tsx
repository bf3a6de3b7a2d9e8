import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Session } from '../../../domain/records/session';
import { Card, Text } from '../../components/ui';
import { formatDay } from '../../helpers/format';
import { useSessionSummary } from '../../hooks/sessions/useSessionSummary';
import { useToday } from '../../hooks/sessions/useToday';
import type { ListedSession } from '../../services/sessions/sessionFilter';
import { space } from '../../theme/tokens';
import { SessionRow } from './SessionRow';

/** Memoised, so that an import draws one new card and not the hundred that are mounted. */
export const ListedSessionCard = memo(function ListedSessionCard({
  session,
  startsTrackDay,
}: ListedSession): ReactElement {
  return (
    <View>
      {startsTrackDay && <TrackDayHeading session={session} />}
      <Card flush>
        <SessionRow sessionId={session.id} under="trackDay" />
      </Card>
    </View>
  );
});

function TrackDayHeading({ session }: { session: Session }): ReactElement {
  const summary = useSessionSummary(session.id);
  // Turns "Today" into "Yesterday" the next morning.
  useToday();
  return (
    <View accessible role="heading" style={styles.heading}>
      <Text variant="heading">{formatDay(session.startedAt)}</Text>
      <Text variant="label" color="soft">
        {summary?.circuitName}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { paddingVertical: space.sm },
});

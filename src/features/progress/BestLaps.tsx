import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { CappedRows, Row, Section, Text } from '../../components/ui';
import { formatDay, formatLapTime, joinFacts } from '../../helpers/format';
import type { CourseProgress } from '../../services/sessions/driverProgress';
import { size } from '../../theme/tokens';
import { OutlinePreview } from '../map/OutlinePreview';

/** Few enough to leave the progress chart in sight. */
const COURSES_SHOWN_AT_FIRST = 3;

export function BestLaps({ courses }: { courses: CourseProgress[] }): ReactElement {
  const navigation = useNavigation();
  return (
    <Section title="Best laps">
      <CappedRows
        items={courses}
        keyOf={({ id }) => id}
        shownAtFirst={COURSES_SHOWN_AT_FIRST}
        renderRow={({ circuitName, layout, layoutName, best: { session, lap } }) => (
          <Row
            leading={<OutlinePreview loop={layout?.path ?? null} size={size.target} />}
            title={circuitName}
            subtitle={joinFacts(layoutName, formatDay(session.startedAt))}
            trailing={
              <Text variant="heading" color="best" tabular>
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

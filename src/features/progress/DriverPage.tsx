import type { ReactElement } from 'react';
import { Prompt, Section } from '../../components/ui';
import type { DriverProgress } from '../../services/sessions/driverProgress';
import { SessionRows } from '../sessions/SessionRows';
import { SyncedBody } from '../shell/SyncedBody';
import { BestLaps } from './BestLaps';
import { Progress } from './Progress';

const SESSIONS_SHOWN_AT_FIRST = 5;

export function DriverPage({ driver, courses, sessions }: DriverProgress): ReactElement {
  return (
    <SyncedBody>
      {courses.length > 0 ? (
        <>
          <BestLaps courses={courses} />
          <Progress courses={courses} />
        </>
      ) : (
        <Prompt
          icon="analytics-outline"
          title="No lap times yet"
          message={`Best laps and progress show here once ${driver.name} has set a valid lap.`}
        />
      )}
      {sessions.length > 0 && (
        <Section title="Recent sessions">
          <SessionRows sessions={sessions} under="driver" shownAtFirst={SESSIONS_SHOWN_AT_FIRST} />
        </Section>
      )}
    </SyncedBody>
  );
}

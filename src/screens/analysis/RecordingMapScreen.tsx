import type { ReactElement } from 'react';
import { WholeRecording } from '../../features/analysis/WholeRecording';
import { RecordScreen } from '../../features/shell/RecordScreen';
import { Screen } from '../../features/shell/Screen';
import { formatDayAndClock } from '../../helpers/format';
import { useTeamRecords } from '../../hooks/records/useRecords';
import type { ScreenProps } from '../../navigation/routes';

export function RecordingMapScreen({ route }: ScreenProps<'RecordingMap'>): ReactElement {
  const query = useTeamRecords((records) => records.get('session', route.params.sessionId) ?? null);
  return (
    <RecordScreen subject="Session" query={query}>
      {(session) => (
        <Screen wide title="Whole recording" subtitle={formatDayAndClock(session.startedAt)}>
          <WholeRecording session={session} />
        </Screen>
      )}
    </RecordScreen>
  );
}

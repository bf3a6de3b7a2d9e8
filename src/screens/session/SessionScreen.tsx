import type { ReactElement } from 'react';
import { SessionPages } from '../../features/sessionDetail/SessionPages';
import { RecordScreen } from '../../features/shell/RecordScreen';
import { useSessionDetail } from '../../hooks/sessionDetail/useSessionDetail';
import type { ScreenProps } from '../../navigation/routes';

export function SessionScreen({ route }: ScreenProps<'Session'>): ReactElement {
  const { sessionId } = route.params;
  // Opening a hand-over can give this screen another session. The key drops the lap selection then.
  return (
    <RecordScreen subject="Session" query={useSessionDetail(sessionId)}>
      {(detail) => <SessionPages key={sessionId} detail={detail} />}
    </RecordScreen>
  );
}

import type { ReactElement } from 'react';
import { ConditionsForm } from '../../features/sessionDetail/conditions/ConditionsForm';
import { RecordScreen } from '../../features/shell/RecordScreen';
import { useSessionDetail } from '../../hooks/sessionDetail/useSessionDetail';
import type { ScreenProps } from '../../navigation/routes';

export function ConditionsFormScreen({ route }: ScreenProps<'ConditionsForm'>): ReactElement {
  return (
    <RecordScreen subject="Session" query={useSessionDetail(route.params.sessionId)}>
      {(detail) => <ConditionsForm detail={detail} />}
    </RecordScreen>
  );
}

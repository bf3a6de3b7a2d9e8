import type { ReactElement } from 'react';
import { NoteForm } from '../../features/sessionDetail/notes/NoteForm';
import { RecordScreen } from '../../features/shell/RecordScreen';
import { useSessionDetail } from '../../hooks/sessionDetail/useSessionDetail';
import type { ScreenProps } from '../../navigation/routes';

export function NoteFormScreen({ route }: ScreenProps<'NoteForm'>): ReactElement {
  const { sessionId, note } = route.params;
  return (
    <RecordScreen subject="Session" query={useSessionDetail(sessionId)}>
      {(detail) => <NoteForm detail={detail} note={note} />}
    </RecordScreen>
  );
}

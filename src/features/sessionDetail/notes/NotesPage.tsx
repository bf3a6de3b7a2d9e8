import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Button, ListBody, Prompt, QueryView } from '../../../components/ui';
import { useNotes } from '../../../hooks/sessionDetail/useNotes';
import { usePullToRefresh } from '../../../hooks/sync/useSync';
import { useMayWrite } from '../../../hooks/teams/useTeam';
import { NoteCard } from './NoteCard';

export function NotesPage({ sessionId }: { sessionId: string }): ReactElement {
  const navigation = useNavigation();
  const notes = useNotes(sessionId);
  const refresh = usePullToRefresh();
  const mayWrite = useMayWrite('note');

  const addButton = (
    <Button
      variant="filled"
      icon="add"
      label="Add note"
      onPress={() => navigation.navigate('NoteForm', { sessionId })}
    />
  );
  const whenEmpty = mayWrite
    ? 'Write down what to try in the next run. The whole team can read it.'
    : 'What the coach or the team’s owner writes about this session shows here.';

  return (
    <QueryView query={notes} wholePage>
      {(items) => (
        <ListBody
          items={items}
          keyOf={({ note }) => note.id}
          renderItem={(shown) => <NoteCard {...shown} />}
          refresh={refresh}
          header={mayWrite ? addButton : undefined}
          empty={<Prompt icon="chatbox-outline" title="No notes yet" message={whenEmpty} />}
        />
      )}
    </QueryView>
  );
}

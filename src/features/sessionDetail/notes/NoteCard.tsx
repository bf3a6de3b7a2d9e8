import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Note } from '../../../../domain/records/session';
import { Card, Confirmation, IconButton, PendingPill, Pill, Text } from '../../../components/ui';
import { formatDayAndClock, formatLapTime, joinFacts } from '../../../helpers/format';
import { useRemoveRecord } from '../../../hooks/records/useEdits';
import type { ShownNote } from '../../../services/sessionDetail/notes';
import { space } from '../../../theme/tokens';

function NoteActions({ note }: { note: Note }): ReactElement {
  const navigation = useNavigation();
  const remove = useRemoveRecord();
  const [deleting, setDeleting] = useState(false);

  return (
    <View style={styles.actions}>
      <IconButton
        icon="create-outline"
        color="soft"
        label="Edit note"
        onPress={() => navigation.navigate('NoteForm', { sessionId: note.sessionId, note })}
      />
      <IconButton
        icon="trash-outline"
        color="soft"
        label="Delete note"
        onPress={() => setDeleting(true)}
      />
      {deleting && (
        <Confirmation
          title="Delete this note?"
          message="It is deleted for the whole team."
          confirmLabel="Delete note"
          onConfirm={() => remove.mutateAsync({ kind: 'note', id: note.id })}
          onClose={() => setDeleting(false)}
        />
      )}
    </View>
  );
}

export function NoteCard({ note, lap, isPending, mayChange }: ShownNote): ReactElement {
  return (
    <Card style={styles.card}>
      <View style={styles.head}>
        <View style={styles.byline}>
          <Text medium>{note.authorName}</Text>
          <Text variant="label" color="soft">
            {formatDayAndClock(note.createdAt)}
          </Text>
        </View>
        {mayChange && <NoteActions note={note} />}
      </View>
      <Text selectable>{note.text}</Text>
      {(lap || isPending) && (
        <View style={styles.pills}>
          {lap && (
            <Pill label={joinFacts(`Lap ${lap.number}`, formatLapTime(lap.timeMs))} tone="accent" />
          )}
          {isPending && <PendingPill />}
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.sm },
  head: { flexDirection: 'row', alignItems: 'flex-start' },
  byline: { flex: 1 },
  actions: { flexDirection: 'row', marginTop: -space.sm, marginRight: -space.md },
  pills: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
});

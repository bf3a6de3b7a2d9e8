import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { noteSchema, type Note } from '../../../../domain/records/session';
import { ChoiceField, TextField, useSchemaForm } from '../../../components/form';
import { Card, type Option } from '../../../components/ui';
import { formatLapTime, joinFacts } from '../../../helpers/format';
import { useSaveNote } from '../../../hooks/sessionDetail/useNotes';
import type { LapLine } from '../../../services/sessionDetail/lapLines';
import type { SessionDetail } from '../../../services/sessionDetail/sessionDetail';
import { FormScreen } from '../../shell/FormScreen';
import { lapRemark } from '../lapWording';
import { sessionByline } from '../sessionWording';

const contentSchema = noteSchema.pick({ text: true, lapId: true });

function lapOption(line: LapLine): Option<string> {
  const { lap, isBest } = line;
  return {
    value: lap.id,
    label: `Lap ${lap.number}`,
    detail: joinFacts(formatLapTime(lap.timeMs), isBest && 'Best', lapRemark(line)),
  };
}

export function NoteForm({ detail, note }: { detail: SessionDetail; note?: Note }): ReactElement {
  const navigation = useNavigation();
  const save = useSaveNote(detail.session.id, note);
  const form = useSchemaForm({
    schema: contentSchema,
    defaultValues: { text: note?.text ?? '', lapId: note?.lapId ?? null },
    onSubmit: save.mutateAsync,
    onDone: navigation.goBack,
  });

  return (
    <FormScreen
      title={note ? 'Edit note' : 'New note'}
      subtitle={sessionByline(detail)}
      form={form}
      submitLabel="Save note"
    >
      <Card>
        <ChoiceField
          form={form}
          name="lapId"
          label="About"
          options={[{ value: null, label: 'The whole session' }, ...detail.laps.map(lapOption)]}
        />
        <TextField form={form} name="text" label="Note" multiline autoFocus />
      </Card>
    </FormScreen>
  );
}

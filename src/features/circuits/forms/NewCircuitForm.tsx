import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import type { Course, Position } from '../../../../domain/records/circuit';
import { useSchemaForm } from '../../../components/form';
import { Section } from '../../../components/ui';
import { useNewLayout } from '../../../hooks/circuits/useCircuitEdits';
import { useSaveRecords } from '../../../hooks/records/useEdits';
import type { Draft } from '../../../services/records/drafts';
import { FormScreen } from '../../shell/FormScreen';
import { circuitFieldsSchema } from './circuitFields';
import { drawingOfRun } from './drawing';
import { DrawingEditor } from './DrawingEditor';
import { DrawingSources } from './DrawingSources';
import { NameAndPlace } from './NameAndPlace';

interface Props {
  circuitId: string;
  /** What the run that is being imported shows of the track. */
  course?: Course;
  centre?: Position;
  onDone: () => void;
}

export function NewCircuitForm({ circuitId, course, centre, onDone }: Props): ReactElement {
  const saving = useSaveRecords();
  const newLayout = useNewLayout(circuitId);
  const form = useSchemaForm({
    schema: circuitFieldsSchema,
    defaultValues: {
      name: '',
      country: null,
      region: '',
      drawing: course ? drawingOfRun(course) : null,
    },
    onSubmit({ drawing, ...fields }) {
      const record = { ...fields, id: circuitId, centre: centre ?? drawing?.course.startLine };
      const drafts: Draft[] = [{ kind: 'circuit', record }];
      if (drawing)
        drafts.push({ kind: 'layout', record: { ...drawing.course, ...newLayout(drawing) } });
      return saving.mutateAsync(drafts);
    },
    onDone,
  });
  const {
    field: { value: drawing, onChange },
  } = useController({ control: form.control, name: 'drawing' });
  const startAgain = { label: 'Change map', onPress: () => onChange(null) };

  return (
    <FormScreen title="New circuit" form={form} submitLabel="Save circuit">
      <NameAndPlace form={form} />
      <Section title="Map" action={drawing && !course ? startAgain : undefined}>
        {drawing ? (
          <DrawingEditor drawing={drawing} onChange={onChange} />
        ) : (
          <DrawingSources centre={centre ?? null} onDraw={onChange} />
        )}
      </Section>
    </FormScreen>
  );
}

import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { layoutSchema, type Layout } from '../../../../domain/records/circuit';
import type { Circuit } from '../../../circuits/circuit';
import { returnKey, SubmitButton, TextField, useSchemaForm } from '../../../components/form';
import { Card, Notice, ScrollBody } from '../../../components/ui';
import { useNewLayout } from '../../../hooks/circuits/useCircuitEdits';
import { useSaveRecords } from '../../../hooks/records/useEdits';
import { DiscardGuard } from '../../shell/DiscardGuard';
import { Screen } from '../../shell/Screen';
import { drawingSchema, type Drawing } from './drawing';
import { DrawingEditor } from './DrawingEditor';

const schema = layoutSchema.pick({ name: true }).extend({ drawing: drawingSchema });

export interface LayoutFormProps {
  circuit: Circuit;
  /** Left out for the first one at a listed circuit. */
  layout?: Layout;
  drawing: Drawing;
}

export function LayoutForm({ circuit, layout, drawing }: LayoutFormProps): ReactElement {
  const navigation = useNavigation();
  const saving = useSaveRecords();
  const newLayout = useNewLayout(circuit.id);
  const form = useSchemaForm({
    schema,
    defaultValues: { name: layout?.name ?? '', drawing },
    onSubmit({ name, drawing: { course } }) {
      const record = { ...(layout ?? newLayout(drawing)), ...course, name };
      return saving.mutateAsync([{ kind: 'layout', record }]);
    },
    onDone: navigation.goBack,
  });
  const {
    field: { value, onChange },
  } = useController({ control: form.control, name: 'drawing' });

  return (
    <Screen
      title={layout ? 'Edit layout' : 'Set start line'}
      subtitle={circuit.name}
      footer={<SubmitButton form={form} label="Save layout" />}
    >
      <ScrollBody>
        <DrawingEditor drawing={value} onChange={onChange} />
        {!drawing.isSketch && (
          <Notice message="Stored lap times stay as they are. Charts and corner numbers follow the line, and so does the timing of later files without lap marks." />
        )}
        <Card>
          <TextField
            form={form}
            name="name"
            label="Layout name"
            hint="Such as National, Short or Reversed."
            autoCapitalize="words"
            {...returnKey(form)}
          />
        </Card>
      </ScrollBody>
      <DiscardGuard when={form.hasUnsavedChanges} />
    </Screen>
  );
}

import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { engineSchema } from '../../../domain/records/garage';
import { NumberField, returnKey, TextField, useSchemaForm } from '../../components/form';
import { Card } from '../../components/ui';
import { useSaveEngine } from '../../hooks/garage/useSaveEngine';
import { useRecordId } from '../../hooks/records/useIds';
import type { EngineLog } from '../../services/garage/engines';
import { FormScreen } from '../shell/FormScreen';

const schema = engineSchema
  .pick({ model: true, serial: true })
  .extend({ hours: engineSchema.shape.hours.nullable() });

export function EngineForm({ log }: { log?: EngineLog }): ReactElement {
  const navigation = useNavigation();
  const id = useRecordId(log?.engine.id);
  const saving = useSaveEngine();
  const [shownHours] = useState(log?.hasReading ? Number(log.hours.toFixed(1)) : null);
  const form = useSchemaForm({
    schema,
    defaultValues: { model: '', serial: '', ...log?.engine, hours: shownHours },
    onSubmit: (fields) =>
      saving.mutateAsync({ ...fields, id, hoursChanged: fields.hours !== shownHours }),
    onDone: navigation.goBack,
  });

  return (
    <FormScreen title={log ? 'Edit engine' : 'New engine'} form={form} submitLabel="Save engine">
      <Card>
        <TextField
          {...returnKey(form, 'serial')}
          form={form}
          name="model"
          label="Model"
          hint="Such as IAME X30."
          autoCapitalize="words"
          autoCorrect={false}
        />
        <TextField
          {...returnKey(form, 'hours')}
          form={form}
          name="serial"
          label="Serial number"
          autoCapitalize="characters"
          autoCorrect={false}
        />
      </Card>
      <Card>
        <NumberField
          form={form}
          name="hours"
          label="Hours right now"
          keypad="decimal"
          unit="h"
          hint="Later runs add to this reading. Leave it empty to count every imported run from zero."
        />
      </Card>
    </FormScreen>
  );
}

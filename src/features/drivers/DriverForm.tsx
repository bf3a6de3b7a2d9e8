import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { driverSchema } from '../../../domain/records/driver';
import { NumberField, returnKey, TextField, useSchemaForm } from '../../components/form';
import { Card } from '../../components/ui';
import type { DriverEntry } from '../../hooks/drivers/useDrivers';
import { useSaveRecords } from '../../hooks/records/useEdits';
import { useRecordId } from '../../hooks/records/useIds';
import { FormScreen } from '../shell/FormScreen';
import { DeleteDriverButton } from './DeleteDriverButton';

const schema = driverSchema.omit({ id: true });

const BLANK = { name: '', category: '', number: null };

export function DriverForm({ entry }: { entry?: DriverEntry }): ReactElement {
  const id = useRecordId(entry?.driver.id);
  const saving = useSaveRecords();
  const form = useSchemaForm({
    schema,
    defaultValues: entry?.driver ?? BLANK,
    onSubmit: (fields) => saving.mutateAsync([{ kind: 'driver', record: { ...fields, id } }]),
    onDone: useNavigation().goBack,
  });

  return (
    <FormScreen
      title={entry ? 'Edit driver' : 'New driver'}
      form={form}
      submitLabel="Save driver"
      below={entry && <DeleteDriverButton {...entry} />}
    >
      <Card>
        <TextField
          {...returnKey(form, 'category')}
          form={form}
          name="name"
          label="Name"
          autoCapitalize="words"
          autoCorrect={false}
          autoFocus={!entry}
        />
        <TextField
          {...returnKey(form, 'number')}
          form={form}
          name="category"
          label="Category"
          hint="Optional, such as Mini or X30 Junior."
          autoCapitalize="words"
          autoCorrect={false}
        />
        <NumberField
          form={form}
          name="number"
          label="Race number"
          hint="Optional."
          keypad="whole"
        />
      </Card>
    </FormScreen>
  );
}

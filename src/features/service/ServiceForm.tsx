import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import type { ServiceRecord } from '../../../domain/records/garage';
import { NumberField, TextField, useSchemaForm } from '../../components/form';
import { Card } from '../../components/ui';
import { useSaveServiceRecord } from '../../hooks/garage/useServiceActions';
import { useMachineName } from '../../hooks/garage/useServiceLog';
import { useRecordId } from '../../hooks/records/useIds';
import type { Machine } from '../../services/garage/serviceItems';
import { FormScreen } from '../shell/FormScreen';
import { DoneAtField } from './DoneAtField';
import { FilesField } from './FilesField';
import { ItemField } from './ItemField';
import { serviceFormSchema } from './serviceFields';

const BLANK = { item: '', dueEveryHours: null, dueEverySessions: null, notes: '', files: [] };

export function ServiceForm({
  machine,
  record,
}: {
  machine: Machine;
  record?: ServiceRecord;
}): ReactElement {
  const navigation = useNavigation();
  const machineName = useMachineName(machine);
  const saving = useSaveServiceRecord();
  const ids = {
    id: useRecordId(record?.id),
    vehicleId: machine.kind === 'vehicle' ? machine.id : null,
    engineId: machine.kind === 'engine' ? machine.id : null,
  };
  const form = useSchemaForm({
    schema: serviceFormSchema,
    defaultValues: { ...BLANK, doneAt: new Date().toISOString(), ...record },
    onSubmit: ({ files, ...fields }) =>
      saving.mutateAsync({ record: { ...fields, ...ids }, files }),
    onDone: navigation.goBack,
  });

  return (
    <FormScreen
      title={record ? 'Edit record' : 'Log service'}
      subtitle={machineName}
      form={form}
      submitLabel="Save record"
    >
      <Card>
        {record ? (
          <TextField form={form} name="item" label="Item" />
        ) : (
          <ItemField form={form} machine={machine} />
        )}
        <DoneAtField form={form} />
      </Card>
      <Card title="Due again after">
        <NumberField
          form={form}
          name="dueEveryHours"
          label="Running hours"
          keypad="decimal"
          unit="h"
        />
        <NumberField
          form={form}
          name="dueEverySessions"
          label="Number of sessions"
          keypad="whole"
          hint="With both, whichever comes first. Leave both empty for one-off work."
        />
      </Card>
      <Card>
        <TextField form={form} name="notes" label="Notes" multiline />
      </Card>
      <Card title="Attach a file">
        <FilesField form={form} />
      </Card>
    </FormScreen>
  );
}

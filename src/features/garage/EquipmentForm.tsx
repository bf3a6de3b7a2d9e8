import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { equipmentSchema, type Equipment } from '../../../domain/records/garage';
import { returnKey, TextField, useSchemaForm } from '../../components/form';
import { Card, Suggestions } from '../../components/ui';
import { useSaveRecords } from '../../hooks/records/useEdits';
import { useRecordId } from '../../hooks/records/useIds';
import { FormScreen } from '../shell/FormScreen';

const schema = equipmentSchema.omit({ id: true });

const TYRE_SET = 'Tyre set';
const USUAL_KINDS = [TYRE_SET, 'Carburettor', 'Axle', 'Seat', 'Rims', 'Tool'];

interface Props {
  equipment?: Equipment;
  /** Starts as a tyre set, to be saved under this id. */
  newTyreSetId?: string;
}

export function EquipmentForm({ equipment, newTyreSetId }: Props): ReactElement {
  const navigation = useNavigation();
  const id = useRecordId(equipment?.id ?? newTyreSetId);
  const saving = useSaveRecords();
  const form = useSchemaForm({
    schema,
    defaultValues: equipment ?? { name: '', kind: newTyreSetId ? TYRE_SET : '', notes: '' },
    onSubmit: (fields) => saving.mutateAsync([{ kind: 'equipment', record: { ...fields, id } }]),
    onDone: navigation.goBack,
  });
  const kind = useWatch({ control: form.control, name: 'kind' });

  return (
    <FormScreen
      title={equipment ? 'Edit equipment' : 'New equipment'}
      form={form}
      submitLabel="Save equipment"
    >
      <Card>
        <TextField {...returnKey(form, 'kind')} form={form} name="name" label="Name" />
        <TextField
          form={form}
          name="kind"
          label="Kind"
          hint="A tyre set can be chosen in a setup, and counts its laps."
        />
        <Suggestions
          suggestions={USUAL_KINDS}
          value={kind}
          onChoose={(text) =>
            form.setValue('kind', text, { shouldDirty: true, shouldValidate: true })
          }
        />
      </Card>
      <Card>
        <TextField form={form} name="notes" label="Notes" multiline />
      </Card>
    </FormScreen>
  );
}

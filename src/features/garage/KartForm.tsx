import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { vehicleSchema, type Vehicle } from '../../../domain/records/garage';
import {
  NumberField,
  returnKey,
  SwitchField,
  TextField,
  useSchemaForm,
} from '../../components/form';
import { Card } from '../../components/ui';
import { useSaveRecords } from '../../hooks/records/useEdits';
import { useRecordId } from '../../hooks/records/useIds';
import { FormScreen } from '../shell/FormScreen';

const schema = vehicleSchema.omit({ id: true, retired: true });

const BLANK = { name: '', chassis: '', year: null, hasGearbox: false, notes: '' };

export function KartForm({ kart }: { kart?: Vehicle }): ReactElement {
  const navigation = useNavigation();
  const id = useRecordId(kart?.id);
  const saving = useSaveRecords();
  const form = useSchemaForm({
    schema,
    defaultValues: kart ?? BLANK,
    onSubmit: (fields) =>
      saving.mutateAsync([{ kind: 'vehicle', record: { ...kart, ...fields, id } }]),
    onDone: navigation.goBack,
  });

  return (
    <FormScreen title={kart ? 'Edit kart' : 'New kart'} form={form} submitLabel="Save kart">
      <Card>
        <TextField
          {...returnKey(form, 'chassis')}
          form={form}
          name="name"
          label="Name"
          hint="What the team calls it, such as Kart 27."
        />
        <TextField
          {...returnKey(form, 'year')}
          form={form}
          name="chassis"
          label="Chassis"
          autoCapitalize="words"
          autoCorrect={false}
        />
        <NumberField form={form} name="year" label="Year" keypad="whole" />
        <SwitchField
          form={form}
          name="hasGearbox"
          label="Has a gearbox"
          hint="KZ and other shifter karts."
        />
      </Card>
      <Card>
        <TextField form={form} name="notes" label="Notes" multiline />
      </Card>
    </FormScreen>
  );
}

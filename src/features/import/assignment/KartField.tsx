import { useState, type ReactElement } from 'react';
import { vehicleSchema, type Vehicle } from '../../../../domain/records/garage';
import { ChoiceField, type SchemaForm } from '../../../components/form';
import { useSaveRecords } from '../../../hooks/records/useEdits';
import { useNewId } from '../../../hooks/records/useIds';
import type { Assignment } from '../../../services/imports/importJob';
import { NameSheet } from '../NameSheet';

interface Props {
  form: SchemaForm<Assignment>;
  karts: Vehicle[];
}

export function KartField({ form, karts }: Props): ReactElement {
  const [adding, setAdding] = useState(false);
  const save = useSaveRecords();
  const newId = useNewId();
  // A session that is being corrected may keep its kart, retired or not.
  const [firstKartId] = useState(() => form.getValues('vehicleId'));
  const offered = karts.filter(({ id, retired }) => !retired || id === firstKartId);

  async function add(name: string): Promise<void> {
    const id = newId();
    await save.mutateAsync([{ kind: 'vehicle', record: { id, name } }]);
    form.setValue('vehicleId', id, { shouldDirty: true, shouldValidate: true });
  }

  return (
    <>
      <ChoiceField
        form={form}
        name="vehicleId"
        label="Kart"
        options={offered.map(({ id, name, chassis }) => ({
          value: id,
          label: name,
          detail: chassis,
        }))}
        whenEmpty="The team has no kart in use yet."
        add={{ label: 'Add a kart', onPress: () => setAdding(true) }}
      />
      {adding && (
        <NameSheet
          title="New kart"
          nameSchema={vehicleSchema.shape.name}
          submitLabel="Add kart"
          onSave={add}
          onClose={() => setAdding(false)}
        />
      )}
    </>
  );
}

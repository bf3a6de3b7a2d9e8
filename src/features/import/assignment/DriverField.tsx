import { useState, type ReactElement } from 'react';
import { driverSchema, type Driver } from '../../../../domain/records/driver';
import { ChoiceField, type SchemaForm } from '../../../components/form';
import { useSaveRecords } from '../../../hooks/records/useEdits';
import { useNewId } from '../../../hooks/records/useIds';
import { useMayWrite } from '../../../hooks/teams/useTeam';
import type { Assignment } from '../../../services/imports/importJob';
import { NameSheet } from '../NameSheet';

const WHO_ADDS_DRIVERS = 'Only the team’s owner can add a driver.';

interface Props {
  form: SchemaForm<Assignment>;
  drivers: Driver[];
}

export function DriverField({ form, drivers }: Props): ReactElement {
  const [adding, setAdding] = useState(false);
  const mayAdd = useMayWrite('driver');
  const save = useSaveRecords();
  const newId = useNewId();

  async function add(name: string): Promise<void> {
    const id = newId();
    await save.mutateAsync([{ kind: 'driver', record: { id, name } }]);
    form.setValue('driverId', id, { shouldDirty: true, shouldValidate: true });
  }

  return (
    <>
      <ChoiceField
        form={form}
        name="driverId"
        label="Driver"
        hint={mayAdd ? undefined : WHO_ADDS_DRIVERS}
        options={drivers.map(({ id, name, category }) => ({
          value: id,
          label: name,
          detail: category,
        }))}
        whenEmpty={
          mayAdd ? 'The team has no drivers yet.' : 'Ask the team’s owner to add a driver.'
        }
        add={mayAdd ? { label: 'Add a driver', onPress: () => setAdding(true) } : undefined}
      />
      {adding && (
        <NameSheet
          title="New driver"
          nameSchema={driverSchema.shape.name}
          submitLabel="Add driver"
          onSave={add}
          onClose={() => setAdding(false)}
        />
      )}
    </>
  );
}

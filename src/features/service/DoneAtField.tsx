import { startOfMinute } from 'date-fns/startOfMinute';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import type { SchemaForm } from '../../components/form';
import { DateSelect } from '../../components/ui';
import { movedToDay, type ServiceFields } from './serviceFields';

export function DoneAtField({ form }: { form: SchemaForm<ServiceFields> }): ReactElement {
  const {
    field: { value, onChange },
    fieldState,
  } = useController({ control: form.control, name: 'doneAt' });
  const doneAt = new Date(value);
  return (
    <>
      <DateSelect
        mode="date"
        label="Date"
        value={doneAt}
        onChange={(picked) => onChange(movedToDay(doneAt, picked, new Date()).toISOString())}
      />
      <DateSelect
        mode="time"
        label="Time"
        hint="Runs that start after this time count towards the next service."
        error={fieldState.error?.message}
        value={doneAt}
        onChange={(picked) => onChange(startOfMinute(picked).toISOString())}
      />
    </>
  );
}

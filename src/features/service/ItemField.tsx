import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import type { SchemaForm } from '../../components/form';
import { Input, Labelled, Suggestions } from '../../components/ui';
import { useKnownItems } from '../../hooks/garage/useServiceLog';
import type { Machine } from '../../services/garage/serviceItems';
import type { ServiceFields } from './serviceFields';

const USUAL_ITEMS: Record<Machine['kind'], string[]> = {
  vehicle: ['Chain', 'Sprockets', 'Brake pads', 'Brake fluid', 'Bearings'],
  engine: ['Piston', 'Spark plug', 'Clutch', 'Gear oil', 'Full rebuild'],
};
const MOST_SUGGESTIONS = 6;
const INTERVALS = ['dueEveryHours', 'dueEverySessions'] as const;

interface Props {
  form: SchemaForm<ServiceFields>;
  machine: Machine;
}

/** A new record's item. A known one brings its interval along, unless another has been typed. */
export function ItemField({ form, machine }: Props): ReactElement {
  const { names, latestRecordOf } = useKnownItems(machine);
  const {
    field: { ref, value: item, onChange },
    fieldState,
  } = useController({ control: form.control, name: 'item' });
  const unknownItems = USUAL_ITEMS[machine.kind].filter((name) => !latestRecordOf(name));

  function change(newItem: string): void {
    const [before, after] = [latestRecordOf(item), latestRecordOf(newItem)];
    if (INTERVALS.every((name) => form.getValues(name) === (before?.[name] ?? null))) {
      INTERVALS.forEach((name) => form.setValue(name, after?.[name] ?? null));
    }
    onChange(newItem);
  }

  return (
    <>
      <Labelled label="Item" error={fieldState.error?.message}>
        <Input
          aria-label="Item"
          inputRef={ref}
          value={item}
          onChangeText={change}
          invalid={fieldState.invalid}
        />
      </Labelled>
      <Suggestions
        suggestions={[...names, ...unknownItems].slice(0, MOST_SUGGESTIONS)}
        value={item}
        onChoose={change}
      />
    </>
  );
}

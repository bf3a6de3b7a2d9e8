import { useState, type ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import type { FieldProps } from '../../components/form';
import { Labelled, NumberInput } from '../../components/ui';
import { usePreferences } from '../../hooks/settings/usePreferences';
import { barOf, entryOf, pressureRangeMessage, stepPressure } from './pressureEntry';
import { Stepper } from './Stepper';

/** A tyre pressure, typed or stepped in the user's unit. The form holds it in bar. */
export function PressureField<Values extends FieldValues>({
  form,
  name,
  label,
  hint,
}: FieldProps<Values>): ReactElement {
  const { pressureUnit: unit } = usePreferences();
  const {
    field: { ref, value, onChange },
    fieldState: { invalid },
  } = useController({ control: form.control, name });
  const pressureBar: number | null = value ?? null;
  const [originalBar] = useState(pressureBar);
  const [lastEntry, setLastEntry] = useState<number | null>(null);

  // Converting back from bar would round "12.25" while it is being typed.
  const isLastEntry = Object.is(barOf(lastEntry, unit, originalBar), pressureBar);
  const entry = isLastEntry ? lastEntry : entryOf(pressureBar, unit);

  function enter(newEntry: number | null): void {
    setLastEntry(newEntry);
    onChange(barOf(newEntry, unit, originalBar));
  }

  return (
    <Labelled label={label} hint={hint} error={invalid ? pressureRangeMessage(unit) : undefined}>
      <Stepper label={label} onStep={(steps) => enter(stepPressure(entry, unit, steps))}>
        <NumberInput
          label={label}
          keypad="decimal"
          unit={unit}
          inputRef={ref}
          value={entry}
          onChange={enter}
          invalid={invalid}
        />
      </Stepper>
    </Labelled>
  );
}

import { useState, type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import type { SchemaForm } from '../../../components/form';
import { Select } from '../../../components/ui';
import { useChosenCircuitName, useCircuitAt } from '../../../hooks/imports/useCircuitChoices';
import type { Answers, Assignment } from '../../../services/imports/importJob';
import { CircuitSheet } from './CircuitSheet';
import { circuitFieldWording } from './circuitWording';
import type { RunPreview } from '../runPreview';

export interface CircuitFieldProps {
  form: SchemaForm<Assignment>;
  /** One for each run that the form is about, and at least one. */
  runs: RunPreview[];
  detection: Answers['detection'];
}

/** A circuit found by position only shows here. The form holds none until the user chooses one. */
export function CircuitField({ form, runs, detection }: CircuitFieldProps): ReactElement {
  const {
    field: { value, onChange },
    fieldState,
  } = useController({ control: form.control, name: 'circuitId' });
  const [picking, setPicking] = useState(false);
  const mayDetect = detection !== null;
  const chosenName = useChosenCircuitName(value);
  const found = useCircuitAt(
    detection ? runs.map(({ position }) => position ?? detection.phonePosition) : [],
  );

  return (
    <>
      <Select
        label="Circuit"
        {...circuitFieldWording({ chosenName, foundName: found?.name ?? null, mayDetect, runs })}
        error={fieldState.error?.message}
        onPress={() => setPicking(true)}
      />
      {picking && (
        <CircuitSheet
          run={runs[0]}
          value={value}
          mayDetect={mayDetect}
          onChoose={onChange}
          onClose={() => setPicking(false)}
        />
      )}
    </>
  );
}

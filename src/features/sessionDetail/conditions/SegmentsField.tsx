import type { ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import type { FieldProps } from '../../../components/form';
import { Labelled, Segments, type Option } from '../../../components/ui';

interface Props<Values extends FieldValues> extends FieldProps<Values> {
  options: Option<string>[];
}

/** An optional choice in one tap. Tapping the chosen option again leaves the field empty. */
export function SegmentsField<Values extends FieldValues>({
  form,
  name,
  label,
  hint,
  options,
}: Props<Values>): ReactElement {
  const {
    field: { value, onChange },
  } = useController({ control: form.control, name });
  return (
    <Labelled label={label} hint={hint}>
      <Segments<string | null>
        label={label}
        options={options}
        value={value}
        onChange={(tapped) => onChange(tapped === value ? null : tapped)}
      />
    </Labelled>
  );
}

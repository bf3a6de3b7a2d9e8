import type { ReactElement } from 'react';
import { z } from 'zod';
import { returnKey, SubmitButton, TextField, useSchemaForm } from '../../components/form';
import { Sheet } from '../../components/ui';

interface Props {
  title: string;
  nameSchema: z.ZodString;
  name?: string;
  submitLabel: string;
  onSave: (name: string) => Promise<unknown>;
  onClose: () => void;
}

/** Asks for a name and nothing else. */
export function NameSheet(props: Props): ReactElement {
  const { title, nameSchema, name = '', submitLabel, onSave, onClose } = props;
  const form = useSchemaForm({
    schema: z.object({ name: nameSchema }),
    defaultValues: { name },
    onSubmit: (values) => onSave(values.name),
    onDone: onClose,
  });

  return (
    <Sheet title={title} onClose={onClose}>
      <TextField form={form} name="name" label="Name" autoCapitalize="words" {...returnKey(form)} />
      <SubmitButton form={form} label={submitLabel} />
    </Sheet>
  );
}

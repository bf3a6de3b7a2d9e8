import type { ReactElement } from 'react';
import type { TeamName } from '../../../domain/teams';
import { returnKey, TextField, type SchemaForm } from '../../components/form';

export function TeamNameField({ form }: { form: SchemaForm<TeamName> }): ReactElement {
  return (
    <TextField
      {...returnKey(form)}
      form={form}
      name="name"
      label="Team name"
      autoCapitalize="words"
      autoCorrect={false}
      autoFocus
    />
  );
}

import type { ReactElement } from 'react';
import { TextField, type SchemaForm } from '../../../components/form';
import { Card } from '../../../components/ui';
import type { CircuitFields } from './circuitFields';
import { CountryField } from './CountryField';
import { RegionField } from './RegionField';

export function NameAndPlace({ form }: { form: SchemaForm<CircuitFields> }): ReactElement {
  return (
    <Card>
      <TextField form={form} name="name" label="Name" autoCapitalize="words" autoCorrect={false} />
      <CountryField form={form} name="country" label="Country" />
      <RegionField form={form} />
    </Card>
  );
}

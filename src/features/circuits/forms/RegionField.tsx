import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { regionsLike } from '../../../circuits/browse';
import { TextField, type SchemaForm } from '../../../components/form';
import { Suggestions } from '../../../components/ui';
import { useAllCircuits } from '../../../hooks/circuits/useCircuits';
import type { CircuitFields } from './circuitFields';

const MOST_SUGGESTIONS = 3;

/** Offers the list's own spelling, so that the circuit is listed beside its neighbours. */
export function RegionField({ form }: { form: SchemaForm<CircuitFields> }): ReactElement {
  const [country = null, typed = ''] = useWatch({
    control: form.control,
    name: ['country', 'region'],
  });
  const regions = regionsLike(useAllCircuits(), country, typed).slice(0, MOST_SUGGESTIONS);

  return (
    <>
      <TextField
        form={form}
        name="region"
        label="Region"
        autoCapitalize="words"
        autoCorrect={false}
      />
      {regions.length > 0 && (
        <Suggestions
          suggestions={regions}
          value={typed}
          onChoose={(region) => form.setValue('region', region, { shouldDirty: true })}
        />
      )}
    </>
  );
}

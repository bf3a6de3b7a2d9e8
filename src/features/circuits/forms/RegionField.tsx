import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { regionsLike } from '../../../circuits/browse';
import { TextField, type SchemaForm } from '../../../components/form';
import { Chip } from '../../../components/ui';
import { useAllCircuits } from '../../../hooks/circuits/useCircuits';
import { space } from '../../../theme/tokens';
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
        <View style={styles.chips}>
          {regions.map((region) => (
            <Chip
              key={region}
              label={region}
              onPress={() => form.setValue('region', region, { shouldDirty: true })}
            />
          ))}
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
});

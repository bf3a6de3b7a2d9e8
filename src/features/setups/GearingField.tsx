import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import type { SchemaForm } from '../../components/form';
import { Input, Labelled, Text } from '../../components/ui';
import { space } from '../../theme/tokens';
import type { SetupSheet } from './setupFields';
import { formatRatio, stepTeeth, teethOf, type Teeth } from './sprockets';
import { Stepper } from './Stepper';

const SPROCKETS: { sprocket: keyof Teeth; name: string }[] = [
  { sprocket: 'front', name: 'Front sprocket' },
  { sprocket: 'rear', name: 'Rear sprocket' },
];

/** Typed as "11/82", or stepped a tooth at a time. */
export function GearingField({
  form,
  label,
}: {
  form: SchemaForm<SetupSheet>;
  label: string;
}): ReactElement {
  const {
    field: { ref, value: gearing = '', onChange },
    fieldState,
  } = useController({ control: form.control, name: 'gearing' });
  const teeth = teethOf(gearing);

  return (
    <View style={styles.field}>
      <Labelled label={label} error={fieldState.error?.message}>
        <Input
          aria-label={label}
          inputRef={ref}
          value={gearing}
          onChangeText={onChange}
          invalid={fieldState.invalid}
          placeholder="Front/rear"
          // Android has no number pad with a slash, and shows its full keyboard for this.
          keyboardType="numbers-and-punctuation"
          autoCorrect={false}
          trailing={teeth && <Text color="soft">{`Ratio ${formatRatio(teeth)}`}</Text>}
        />
      </Labelled>
      {SPROCKETS.map(({ sprocket, name }) => (
        <Stepper
          key={sprocket}
          label={name}
          onStep={(steps) => onChange(stepTeeth(gearing, sprocket, steps))}
        >
          <View accessible aria-live="polite">
            <Text variant="heading" tabular style={styles.centred}>
              {teeth?.[sprocket] ?? '–'}
            </Text>
            <Text variant="caption" color="soft" style={styles.centred}>
              {name}
            </Text>
          </View>
        </Stepper>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: space.md },
  centred: { textAlign: 'center' },
});

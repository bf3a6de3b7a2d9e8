import type { ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import type { FieldProps } from '../../components/form';
import { Chip, Labelled, type Option } from '../../components/ui';
import { space } from '../../theme/tokens';

interface Props<Values extends FieldValues> extends FieldProps<Values> {
  options: Option<string>[];
}

/** An optional choice in one tap. Tapping the chosen chip again leaves the field empty. */
export function ChipsField<Values extends FieldValues>({
  form,
  name,
  options,
  ...labels
}: Props<Values>): ReactElement {
  const {
    field: { value: chosen, onChange },
  } = useController({ control: form.control, name });
  return (
    <Labelled {...labels}>
      <View style={styles.chips}>
        {options.map(({ value, label }) => (
          <Chip
            key={value}
            label={label}
            selected={value === chosen}
            icon={value === chosen ? 'checkmark' : undefined}
            onPress={() => onChange(value === chosen ? null : value)}
          />
        ))}
      </View>
    </Labelled>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
});

import type { ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { size, space } from '../../theme/tokens';
import { Text, Toggle } from '../ui';
import type { FieldProps } from './useSchemaForm';

export function SwitchField<Values extends FieldValues>({
  form,
  name,
  label,
  hint,
}: FieldProps<Values>): ReactElement {
  const {
    field: { value, onChange },
  } = useController({ control: form.control, name });
  return (
    <View style={styles.row}>
      <View style={styles.lines}>
        <Text medium aria-hidden>
          {label}
        </Text>
        {Boolean(hint) && (
          <Text variant="label" color="soft">
            {hint}
          </Text>
        )}
      </View>
      <Toggle label={label} value={Boolean(value)} onChange={onChange} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: size.target, flexDirection: 'row', alignItems: 'center', gap: space.md },
  lines: { flex: 1 },
});

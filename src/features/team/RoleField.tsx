import type { ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { View } from 'react-native';
import type { JoinableRole } from '../../../domain/roles';
import type { FieldProps } from '../../components/form';
import { CheckRow, Labelled, RowGroup } from '../../components/ui';
import { ROLE_NAMES, ROLE_RIGHTS } from './teamWording';

export function RoleField<Values extends FieldValues>({
  form,
  name,
  label,
  hint,
  roles,
}: FieldProps<Values> & { roles: readonly JoinableRole[] }): ReactElement {
  const {
    field: { value, onChange },
    fieldState,
  } = useController({ control: form.control, name });
  return (
    <Labelled label={label} hint={hint} error={fieldState.error?.message}>
      <View role="radiogroup" aria-label={label}>
        <RowGroup>
          {roles.map((role) => (
            <CheckRow
              key={role}
              role="radio"
              title={ROLE_NAMES[role]}
              subtitle={ROLE_RIGHTS[role]}
              checked={role === value}
              onPress={() => onChange(role)}
            />
          ))}
        </RowGroup>
      </View>
    </Labelled>
  );
}

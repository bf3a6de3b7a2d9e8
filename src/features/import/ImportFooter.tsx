import type { ReactElement } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { SubmitButton, type SchemaForm } from '../../components/form';
import { Text } from '../../components/ui';
import { formatCount } from '../../helpers/format';
import type { AssignmentChoices } from '../../hooks/imports/useAssignmentChoices';
import type { Assignment } from '../../services/imports/importJob';
import { assignmentSummary } from './assignment/assignmentForm';

interface Props {
  form: SchemaForm<Assignment>;
  choices: AssignmentChoices;
  runCount: number;
}

export function ImportFooter({ form, choices, runCount }: Props): ReactElement {
  const values = useWatch({ control: form.control });
  const { errors } = useFormState({ control: form.control });
  const color = errors.driverId || errors.vehicleId ? 'loss' : 'soft';
  return (
    <>
      <Text variant="label" color={color} numberOfLines={1} style={styles.summary}>
        {assignmentSummary(values, choices)}
      </Text>
      <SubmitButton form={form} label={`Import ${formatCount(runCount, 'run')}`} />
    </>
  );
}

const styles = StyleSheet.create({ summary: { textAlign: 'center' } });

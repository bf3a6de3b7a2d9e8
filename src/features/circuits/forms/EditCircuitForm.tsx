import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import type { CustomCircuit } from '../../../../domain/records/circuit';
import { useSchemaForm } from '../../../components/form';
import { useSaveRecords } from '../../../hooks/records/useEdits';
import { FormScreen } from '../../shell/FormScreen';
import { circuitFieldsSchema } from './circuitFields';
import { NameAndPlace } from './NameAndPlace';

export function EditCircuitForm({ circuit }: { circuit: CustomCircuit }): ReactElement {
  const navigation = useNavigation();
  const saving = useSaveRecords();
  const form = useSchemaForm({
    schema: circuitFieldsSchema,
    defaultValues: { ...circuit, drawing: null },
    onSubmit: ({ name, country, region }) =>
      saving.mutateAsync([{ kind: 'circuit', record: { ...circuit, name, country, region } }]),
    onDone: navigation.goBack,
  });

  return (
    <FormScreen title="Edit circuit" form={form} submitLabel="Save circuit">
      <NameAndPlace form={form} />
    </FormScreen>
  );
}

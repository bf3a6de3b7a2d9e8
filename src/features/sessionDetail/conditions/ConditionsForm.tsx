import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { conditionsSchema } from '../../../../domain/records/session';
import { NumberField, useSchemaForm } from '../../../components/form';
import { Card } from '../../../components/ui';
import { useSaveRecords } from '../../../hooks/records/useEdits';
import type { SessionDetail } from '../../../services/sessionDetail/sessionDetail';
import { PURPOSE_OPTIONS, SURFACE_OPTIONS } from '../../sessions/conditionsWording';
import { PressureField } from '../../setups/PressureField';
import { FormScreen } from '../../shell/FormScreen';
import { sessionByline } from '../sessionWording';
import { SegmentsField } from './SegmentsField';

export function ConditionsForm({ detail }: { detail: SessionDetail }): ReactElement {
  const navigation = useNavigation();
  const save = useSaveRecords();
  const form = useSchemaForm({
    schema: conditionsSchema,
    defaultValues: detail.conditions ?? conditionsSchema.parse({ id: detail.session.id }),
    onSubmit: (record) => save.mutateAsync([{ kind: 'conditions', record }]),
    onDone: navigation.goBack,
  });

  return (
    <FormScreen
      title="Conditions"
      subtitle={sessionByline(detail)}
      form={form}
      submitLabel="Save conditions"
    >
      <Card>
        <SegmentsField form={form} name="purpose" label="Session type" options={PURPOSE_OPTIONS} />
        <SegmentsField form={form} name="surface" label="Track" options={SURFACE_OPTIONS} />
        <NumberField
          form={form}
          name="airTemperatureC"
          label="Air temperature"
          keypad="signed"
          unit="°C"
        />
      </Card>
      <Card title="Tyres after the run">
        <PressureField form={form} name="hotPressureFrontBar" label="Hot front pressure" />
        <PressureField form={form} name="hotPressureRearBar" label="Hot rear pressure" />
      </Card>
    </FormScreen>
  );
}

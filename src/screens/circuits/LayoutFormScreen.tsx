import type { ReactElement } from 'react';
import { LayoutForm } from '../../features/circuits/forms/LayoutForm';
import { layoutToEdit } from '../../features/circuits/forms/layoutToEdit';
import { RecordScreen } from '../../features/shell/RecordScreen';
import { useCircuitDetail } from '../../hooks/circuits/useCircuits';
import type { ScreenProps } from '../../navigation/routes';

export function LayoutFormScreen({ route }: ScreenProps<'LayoutForm'>): ReactElement {
  const { circuitId, layoutId } = route.params;
  const { data: detail, error, refetch } = useCircuitDetail(circuitId);
  const data = detail && layoutToEdit(detail, layoutId);

  return (
    <RecordScreen subject="Layout" query={{ data, error, refetch }}>
      {(toEdit) => <LayoutForm {...toEdit} />}
    </RecordScreen>
  );
}

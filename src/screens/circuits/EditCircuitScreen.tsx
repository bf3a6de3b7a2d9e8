import type { ReactElement } from 'react';
import { EditCircuitForm } from '../../features/circuits/forms/EditCircuitForm';
import { RecordScreen } from '../../features/shell/RecordScreen';
import { useTeamRecords } from '../../hooks/records/useRecords';
import type { ScreenProps } from '../../navigation/routes';

export function EditCircuitScreen({ route }: ScreenProps<'EditCircuit'>): ReactElement {
  const query = useTeamRecords((records) => records.get('circuit', route.params.circuitId) ?? null);
  return (
    <RecordScreen subject="Circuit" query={query}>
      {(circuit) => <EditCircuitForm circuit={circuit} />}
    </RecordScreen>
  );
}

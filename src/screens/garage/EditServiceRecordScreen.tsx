import type { ReactElement } from 'react';
import { ServiceForm } from '../../features/service/ServiceForm';
import { RecordScreen } from '../../features/shell/RecordScreen';
import { useServiceEntry } from '../../hooks/garage/useServiceLog';
import type { ScreenProps } from '../../navigation/routes';

export function EditServiceRecordScreen({ route }: ScreenProps<'EditServiceRecord'>): ReactElement {
  const query = useServiceEntry(route.params.recordId);
  return (
    <RecordScreen subject="Service record" query={query}>
      {({ machine, record }) => <ServiceForm machine={machine} record={record} />}
    </RecordScreen>
  );
}

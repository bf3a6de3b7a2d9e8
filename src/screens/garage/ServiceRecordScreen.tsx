import type { ReactElement } from 'react';
import { ServiceRecordDetails } from '../../features/service/ServiceRecordDetails';
import { EditButton } from '../../features/shell/EditButton';
import { RecordScreen } from '../../features/shell/RecordScreen';
import { Screen } from '../../features/shell/Screen';
import { useServiceEntry } from '../../hooks/garage/useServiceLog';
import type { ScreenProps } from '../../navigation/routes';

export function ServiceRecordScreen({
  navigation,
  route,
}: ScreenProps<'ServiceRecord'>): ReactElement {
  const query = useServiceEntry(route.params.recordId);
  const edit = (): void => navigation.navigate('EditServiceRecord', route.params);

  return (
    <RecordScreen subject="Service record" query={query}>
      {(entry) => (
        <Screen
          title={entry.record.item}
          subtitle="Service record"
          actions={<EditButton kind="serviceRecord" label="Edit record" onPress={edit} />}
        >
          <ServiceRecordDetails {...entry} />
        </Screen>
      )}
    </RecordScreen>
  );
}

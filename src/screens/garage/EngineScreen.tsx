import type { ReactElement } from 'react';
import { PageTabs, type Option } from '../../components/ui';
import { FilesTab } from '../../features/files/FilesTab';
import { EngineDetails } from '../../features/garage/EngineDetails';
import { ServiceLog } from '../../features/service/ServiceLog';
import { EditButton } from '../../features/shell/EditButton';
import { RecordScreen } from '../../features/shell/RecordScreen';
import { Screen } from '../../features/shell/Screen';
import { useEngine } from '../../hooks/garage/useGarage';
import type { ScreenProps, EngineTab } from '../../navigation/routes';

const TABS: Option<EngineTab>[] = [
  { value: 'details', label: 'Details' },
  { value: 'service', label: 'Service' },
  { value: 'files', label: 'Files' },
];

export function EngineScreen({ navigation, route }: ScreenProps<'Engine'>): ReactElement {
  const { engineId, tab = 'details' } = route.params;
  const query = useEngine(engineId);
  const edit = (): void => navigation.navigate('EngineForm', { engineId });

  return (
    <RecordScreen subject="Engine" query={query}>
      {(log) => (
        <Screen
          title={log.engine.model}
          subtitle={log.engine.serial}
          actions={<EditButton kind="engine" label="Edit engine" onPress={edit} />}
        >
          <PageTabs
            tabs={TABS}
            tab={tab}
            onChange={(next) => navigation.setParams({ tab: next })}
          />
          {tab === 'details' && <EngineDetails {...log} />}
          {tab === 'service' && <ServiceLog machine={{ kind: 'engine', id: engineId }} />}
          {tab === 'files' && <FilesTab ownerType="engine" ownerId={engineId} />}
        </Screen>
      )}
    </RecordScreen>
  );
}

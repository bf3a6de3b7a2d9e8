import type { ReactElement } from 'react';
import { PageTabs, type Option } from '../../components/ui';
import { FilesTab } from '../../features/files/FilesTab';
import { kartSummary } from '../../features/garage/garageWording';
import { KartDetails } from '../../features/garage/KartDetails';
import { ServiceLog } from '../../features/service/ServiceLog';
import { KartSetups } from '../../features/setups/KartSetups';
import { EditButton } from '../../features/shell/EditButton';
import { RecordScreen } from '../../features/shell/RecordScreen';
import { Screen } from '../../features/shell/Screen';
import { useKart } from '../../hooks/garage/useGarage';
import type { ScreenProps, KartTab } from '../../navigation/routes';

const TABS: Option<KartTab>[] = [
  { value: 'details', label: 'Details' },
  { value: 'setups', label: 'Setups' },
  { value: 'service', label: 'Service' },
  { value: 'files', label: 'Files' },
];

export function KartScreen({ navigation, route }: ScreenProps<'Kart'>): ReactElement {
  const { vehicleId, tab = 'details' } = route.params;
  const query = useKart(vehicleId);
  const edit = (): void => navigation.navigate('KartForm', { vehicleId });

  return (
    <RecordScreen subject="Kart" query={query}>
      {(entry) => (
        <Screen
          title={entry.kart.name}
          subtitle={kartSummary(entry.kart)}
          actions={<EditButton kind="vehicle" label="Edit kart" onPress={edit} />}
        >
          <PageTabs
            tabs={TABS}
            tab={tab}
            onChange={(next) => navigation.setParams({ tab: next })}
          />
          {tab === 'details' && <KartDetails {...entry} />}
          {tab === 'setups' && <KartSetups vehicleId={vehicleId} />}
          {tab === 'service' && <ServiceLog machine={{ kind: 'vehicle', id: vehicleId }} />}
          {tab === 'files' && <FilesTab ownerType="vehicle" ownerId={vehicleId} />}
        </Screen>
      )}
    </RecordScreen>
  );
}

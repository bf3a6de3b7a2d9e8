import type { ReactElement } from 'react';
import { KartForm } from '../../features/garage/KartForm';
import { RecordScreen } from '../../features/shell/RecordScreen';
import { useKart } from '../../hooks/garage/useGarage';
import type { ScreenProps } from '../../navigation/routes';

export function KartFormScreen({ route }: ScreenProps<'KartForm'>): ReactElement {
  const { vehicleId = null } = route.params;
  const query = useKart(vehicleId);

  if (vehicleId === null) return <KartForm />;
  return (
    <RecordScreen subject="Kart" query={query}>
      {({ kart }) => <KartForm kart={kart} />}
    </RecordScreen>
  );
}

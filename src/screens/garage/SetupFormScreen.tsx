import type { ReactElement } from 'react';
import { SetupForm } from '../../features/setups/SetupForm';
import { RecordScreen } from '../../features/shell/RecordScreen';
import { useSetupToCopy } from '../../hooks/garage/useSetups';
import type { ScreenProps } from '../../navigation/routes';

export function SetupFormScreen({ navigation, route }: ScreenProps<'SetupForm'>): ReactElement {
  const { vehicleId, fromSetupId = null } = route.params;
  const query = useSetupToCopy(vehicleId, fromSetupId);
  // Going back could end on the page of the version that was copied, as if nothing had been saved.
  const showSetups = (): void => navigation.popTo('Kart', { vehicleId, tab: 'setups' });

  return (
    <RecordScreen subject="Kart" query={query}>
      {({ kart, original }) => <SetupForm kart={kart} original={original} onSaved={showSetups} />}
    </RecordScreen>
  );
}

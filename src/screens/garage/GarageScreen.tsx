import type { ReactElement } from 'react';
import { QueryView } from '../../components/ui';
import { GarageInventory } from '../../features/garage/GarageInventory';
import { Screen } from '../../features/shell/Screen';
import { SyncedBody } from '../../features/shell/SyncedBody';
import { useInventory } from '../../hooks/garage/useGarage';

export function GarageScreen(): ReactElement {
  const query = useInventory();
  return (
    <Screen title="Garage">
      <SyncedBody>
        <QueryView query={query}>{(inventory) => <GarageInventory {...inventory} />}</QueryView>
      </SyncedBody>
    </Screen>
  );
}

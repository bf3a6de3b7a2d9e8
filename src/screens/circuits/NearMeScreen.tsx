import type { ReactElement } from 'react';
import { ScrollBody } from '../../components/ui';
import { NearbyCircuits } from '../../features/circuits/NearbyCircuits';
import { NoPosition } from '../../features/circuits/NoPosition';
import { Screen } from '../../features/shell/Screen';
import { usePhonePosition } from '../../hooks/location/usePhonePosition';

export function NearMeScreen(): ReactElement {
  const { position } = usePhonePosition();
  return (
    <Screen title="Near me">
      {position ? (
        <NearbyCircuits position={position} />
      ) : (
        <ScrollBody>
          <NoPosition />
        </ScrollBody>
      )}
    </Screen>
  );
}

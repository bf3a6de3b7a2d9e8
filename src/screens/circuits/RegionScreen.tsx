import type { ReactElement } from 'react';
import { circuitsByRegion } from '../../circuits/browse';
import { countryName } from '../../circuits/countries';
import { CircuitList } from '../../features/circuits/CircuitList';
import { Screen } from '../../features/shell/Screen';
import { useAllCircuits } from '../../hooks/circuits/useCircuits';
import type { ScreenProps } from '../../navigation/routes';

export function RegionScreen({ route }: ScreenProps<'Region'>): ReactElement {
  const { countryCode, region } = route.params;
  const regions = circuitsByRegion(useAllCircuits(), countryCode);
  const circuits = regions.find(({ name }) => name === region)?.circuits ?? [];

  return (
    <Screen title={region} subtitle={countryName(countryCode)}>
      <CircuitList items={circuits.map((circuit) => ({ circuit, whereabouts: '' }))} />
    </Screen>
  );
}

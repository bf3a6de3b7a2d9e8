import type { ReactElement } from 'react';
import { circuitsByRegion } from '../../circuits/browse';
import { countryName } from '../../circuits/countries';
import { ListBody, Prompt } from '../../components/ui';
import { PlaceCard } from '../../features/circuits/PlaceCard';
import { Screen } from '../../features/shell/Screen';
import { useAllCircuits } from '../../hooks/circuits/useCircuits';
import { usePullToRefresh } from '../../hooks/sync/useSync';
import type { ScreenProps } from '../../navigation/routes';

export function CountryScreen({ route, navigation }: ScreenProps<'Country'>): ReactElement {
  const { countryCode } = route.params;
  const regions = circuitsByRegion(useAllCircuits(), countryCode);
  const open = (region: string): void => navigation.navigate('Region', { countryCode, region });

  return (
    <Screen title={countryName(countryCode)}>
      <ListBody
        items={regions}
        keyOf={({ name }) => name}
        renderItem={(region) => <PlaceCard place={region} onPress={() => open(region.name)} />}
        empty={<Prompt icon="flag-outline" title="No circuits here" />}
        refresh={usePullToRefresh()}
      />
    </Screen>
  );
}

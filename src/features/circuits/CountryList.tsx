import { useNavigation } from '@react-navigation/native';
import { useMemo, type ReactElement } from 'react';
import { circuitsByCountry } from '../../circuits/browse';
import { LIST_NOTICE } from '../../circuits/credits';
import { ListBody, Text } from '../../components/ui';
import { useAllCircuits } from '../../hooks/circuits/useCircuits';
import { usePullToRefresh } from '../../hooks/sync/useSync';
import { CircuitShortcuts } from './CircuitShortcuts';
import { MapCredit } from './MapCredit';
import { PlaceCard } from './PlaceCard';
import { TopCountries } from './TopCountries';

export function CountryList(): ReactElement {
  const navigation = useNavigation();
  const circuits = useAllCircuits();
  const countries = useMemo(() => circuitsByCountry(circuits), [circuits]);
  const open = (countryCode: string | null): void =>
    navigation.navigate('Country', { countryCode });

  return (
    <ListBody
      items={countries}
      keyOf={({ code }) => String(code)}
      renderItem={(country) => <PlaceCard place={country} onPress={() => open(country.code)} />}
      header={
        <CircuitShortcuts>
          <TopCountries countries={countries} onOpen={open} />
        </CircuitShortcuts>
      }
      empty={<></>}
      footer={
        <>
          <MapCredit />
          <Text variant="caption" color="soft">
            {LIST_NOTICE}
          </Text>
        </>
      }
      refresh={usePullToRefresh()}
    />
  );
}

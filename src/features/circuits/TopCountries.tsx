import { sort } from 'd3-array';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { CountryCircuits } from '../../circuits/browse';
import { Chip, Section } from '../../components/ui';
import { space } from '../../theme/tokens';

/** Two rows on a phone. */
const CHIP_COUNT = 6;

interface Props {
  countries: CountryCircuits[];
  onOpen: (countryCode: string | null) => void;
}

/** The heading of the list of countries, with a short cut to those that have the most circuits. */
export function TopCountries({ countries, onOpen }: Props): ReactElement {
  const largest = sort(countries, ({ circuits }) => -circuits.length).slice(0, CHIP_COUNT);
  return (
    <Section title="By country">
      <View style={styles.chips}>
        {largest.map(({ code, name }) => (
          <Chip key={code} label={name} onPress={() => onOpen(code)} />
        ))}
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
});

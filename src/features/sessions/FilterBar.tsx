import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import type { FilterChoices } from '../../services/sessions/filterChoices';
import type { SessionFilter } from '../../services/sessions/sessionFilter';
import { size, space } from '../../theme/tokens';
import { DateFilter } from './DateFilter';
import { RecordFilter } from './RecordFilter';

interface Props {
  choices: FilterChoices;
  filter: SessionFilter;
  onChange: (filter: SessionFilter) => void;
}

export function FilterBar({ choices, filter, onChange }: Props): ReactElement {
  return (
    <View style={styles.bar}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.chips}
      >
        <RecordFilter
          subject="Driver"
          choices={choices.drivers}
          chosenId={filter.driverId}
          onChange={(driverId) => onChange({ ...filter, driverId })}
        />
        <RecordFilter
          subject="Kart"
          choices={choices.karts}
          chosenId={filter.vehicleId}
          onChange={(vehicleId) => onChange({ ...filter, vehicleId })}
        />
        <RecordFilter
          subject="Circuit"
          choices={choices.circuits}
          chosenId={filter.circuitId}
          onChange={(circuitId) => onChange({ ...filter, circuitId })}
        />
        <DateFilter period={filter.period} onChange={(period) => onChange({ ...filter, period })} />
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { width: '100%', maxWidth: size.readableWidth, alignSelf: 'center' },
  chips: { gap: space.xs, paddingHorizontal: space.gutter, paddingVertical: space.xs },
});

import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Circuit } from '../../circuits/circuit';
import { PendingPill, Row } from '../../components/ui';
import { joinFacts } from '../../helpers/format';
import { useOutline } from '../../hooks/circuits/useCircuits';
import { useTeamRecords } from '../../hooks/records/useRecords';
import { size, space } from '../../theme/tokens';
import { OutlinePreview } from '../map/OutlinePreview';
import { lengthOf, placeOf } from './circuitFacts';
import { FavoriteButton } from './FavoriteButton';

interface Props {
  circuit: Circuit;
  /** Said in place of the region and country. */
  whereabouts?: string;
}

/** A circuit with its outline and star, as a line of a RowGroup. It opens the circuit. */
export const CircuitRow = memo(function CircuitRow({
  circuit,
  whereabouts = placeOf(circuit),
}: Props): ReactElement {
  const navigation = useNavigation();
  const outline = useOutline(circuit);
  const isPending = useTeamRecords((records) => records.isPending('circuit', circuit.id)).data;
  return (
    <Row
      leading={
        <View style={styles.preview}>
          <OutlinePreview loop={outline} size={size.row} />
          {isPending && <PendingPill />}
        </View>
      }
      title={circuit.name}
      subtitle={joinFacts(whereabouts, outline ? lengthOf(circuit) : 'No\u00A0map')}
      control={<FavoriteButton circuit={circuit} />}
      onPress={() => navigation.navigate('Circuit', { circuitId: circuit.id })}
    />
  );
});

const styles = StyleSheet.create({
  preview: { alignItems: 'center', gap: space.xs },
});

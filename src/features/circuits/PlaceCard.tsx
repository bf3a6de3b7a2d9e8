import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Circuit } from '../../circuits/circuit';
import { Card, Icon, Row, Text } from '../../components/ui';
import { formatCount } from '../../helpers/format';
import { space } from '../../theme/tokens';

interface Props {
  place: { name: string; circuits: Circuit[] };
  onPress: () => void;
}

/** A country or a region. */
export function PlaceCard({ place: { name, circuits }, onPress }: Props): ReactElement {
  return (
    <Card flush>
      <Row
        title={name}
        trailing={
          <View style={styles.count}>
            <Text variant="label" color="soft">
              {formatCount(circuits.length, 'circuit')}
            </Text>
            <Icon name="chevron-forward" color="soft" size={18} />
          </View>
        }
        onPress={onPress}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  count: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
});

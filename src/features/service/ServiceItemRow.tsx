import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Pill, ProgressBar, Text, Touchable } from '../../components/ui';
import type { ServiceItem } from '../../services/garage/serviceItems';
import { space } from '../../theme/tokens';
import { amountLeft, URGENCY_LOOKS } from './serviceWording';

interface Props {
  item: ServiceItem;
  subtitle: string;
  onPress: () => void;
  /** A button of its own, beside the part that `onPress` covers. */
  control: ReactNode;
}

export function ServiceItemRow({ item, subtitle, onPress, control }: Props): ReactElement {
  const { tone, pill } = URGENCY_LOOKS[item.urgency];
  return (
    <View style={styles.row}>
      <Touchable onPress={onPress} style={styles.status}>
        <View>
          <Text medium>{item.record.item}</Text>
          <Text variant="label" color="soft">
            {subtitle}
          </Text>
        </View>
        {item.urgency !== 'noInterval' && (
          <View aria-hidden>
            <ProgressBar label="Interval used" fraction={item.fractionUsed} tone={tone} />
          </View>
        )}
        <View style={styles.left}>
          {pill !== undefined && <Pill label={pill} tone={tone} />}
          <Text variant="label" medium>
            {amountLeft(item)}
          </Text>
        </View>
      </Touchable>
      {control}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.lg, paddingHorizontal: space.lg },
  status: { flex: 1, gap: space.sm, paddingVertical: space.md },
  left: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.sm },
});

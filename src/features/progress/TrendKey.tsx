import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, Text, type IconName } from '../../components/ui';
import { space, type ColorName } from '../../theme/tokens';

export function TrendKey({ hasOffScale }: { hasOffScale: boolean }): ReactElement {
  return (
    <View aria-hidden style={styles.key}>
      <Entry icon="ellipse" color="accent" label="Session’s best" />
      <Entry icon="remove" color="best" label="Best so far" />
      {hasOffScale && <Entry icon="ellipse-outline" color="accent" label="Off the scale" />}
      <Entry icon="arrow-down" color="soft" label="Faster" />
    </View>
  );
}

interface EntryProps {
  icon: IconName;
  color: ColorName;
  label: string;
}

function Entry({ icon, color, label }: EntryProps): ReactElement {
  return (
    <View style={styles.entry}>
      <Icon name={icon} color={color} size={12} />
      <Text variant="caption" color="soft">
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  key: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.md, marginTop: space.sm },
  entry: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
});

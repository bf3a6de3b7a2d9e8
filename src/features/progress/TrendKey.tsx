import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, Text } from '../../components/ui';
import { useTheme } from '../../theme/ThemeProvider';
import { space } from '../../theme/tokens';
import { LineSample } from '../charts/LineSample';

export function TrendKey({ hasOffScale }: { hasOffScale: boolean }): ReactElement {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={styles.key}>
      <Entry label="Session’s best" mark={<Icon name="ellipse" color="accent" size={12} />} />
      <Entry label="Best so far" mark={<LineSample color={colors.best} />} />
      <Entry label="Faster" mark={<Icon name="arrow-down" color="soft" size={12} />} />
      {hasOffScale && (
        <Entry
          label="Off the scale"
          mark={<Icon name="ellipse-outline" color="accent" size={12} />}
        />
      )}
    </View>
  );
}

function Entry({ label, mark }: { label: string; mark: ReactElement }): ReactElement {
  return (
    <View style={styles.entry}>
      {mark}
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

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, Text } from '../../components/ui';
import { formatCount } from '../../helpers/format';
import { space } from '../../theme/tokens';

interface Props {
  name: string;
  matchCount: number;
  sessionCount: number;
  onClear: () => void;
}

export function FilterSummary({ name, matchCount, sessionCount, onClear }: Props): ReactElement {
  return (
    <View style={styles.summary}>
      <View accessible style={styles.words}>
        <Text variant="label" medium>
          {name}
        </Text>
        <Text variant="label" color="soft">
          {matchCount} of {formatCount(sessionCount, 'session')}
        </Text>
      </View>
      <Button variant="plain" label="Clear filters" onPress={onClear} style={styles.clear} />
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
  words: { flexGrow: 1, flexBasis: '50%' },
  // Lines the button's text up with the edge of the cards.
  clear: { marginLeft: 'auto', marginRight: -space.lg },
});

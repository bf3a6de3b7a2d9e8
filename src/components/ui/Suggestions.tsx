import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../theme/tokens';
import { Chip } from './Chip';

interface Props {
  suggestions: readonly string[];
  value: string;
  onChoose: (suggestion: string) => void;
}

/** Common answers to the text field above, so that gloves can stay on. */
export function Suggestions({ suggestions, value, onChoose }: Props): ReactElement {
  return (
    <View style={styles.chips}>
      {suggestions.map((text) => (
        <Chip key={text} label={text} selected={text === value} onPress={() => onChoose(text)} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
});

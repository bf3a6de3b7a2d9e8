import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, Chip } from '../../components/ui';
import { MOST_SELECTED_LAPS, type LapSelection } from '../../hooks/sessionDetail/useLapSelection';
import { space } from '../../theme/tokens';

/** Leads from the selected laps to Analysis. */
export function SelectionBar({ selection }: { selection: LapSelection }): ReactElement {
  const navigation = useNavigation();
  const { lapIds, clear } = selection;
  const count = `${lapIds.length} of ${MOST_SELECTED_LAPS}`;
  return (
    <View style={styles.bar}>
      <Chip label={count} spokenLabel={`Clear selection, ${count}`} icon="close" onPress={clear} />
      <Button
        variant="filled"
        label={lapIds.length === 1 ? 'Analyse lap' : 'Compare laps'}
        onPress={() => navigation.navigate('Analysis', { lapIds })}
        style={styles.button}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', gap: space.md },
  button: { flex: 1 },
});

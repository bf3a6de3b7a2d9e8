import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, Pill, Text, Touchable } from '../../components/ui';
import type { LatestRun } from '../../services/sessions/latestRun';
import { space } from '../../theme/tokens';
import { OutlinePreview } from '../map/OutlinePreview';
import { latestRunWording } from './latestRunWording';

const OUTLINE_SIZE = 88;

export function LatestRunPanel({ run }: { run: LatestRun }): ReactElement {
  const navigation = useNavigation();
  const { when, time, standing } = latestRunWording(run);
  return (
    <Touchable
      onPress={() => navigation.navigate('Session', { sessionId: run.session.id })}
      style={styles.panel}
    >
      <View style={styles.sideBySide}>
        <View style={styles.words}>
          <Text variant="label" color="softOnHeader">
            {when}
          </Text>
          <View style={styles.time}>
            <Text variant="display" color="onHeader" tabular>
              {time}
            </Text>
            {run.bestLap && (
              <Text variant="label" color="softOnHeader">
                Best lap
              </Text>
            )}
          </View>
          {standing?.isNewBest && <Pill tone="best" label={standing.text} />}
          {standing && !standing.isNewBest && (
            <Text variant="label" color="softOnHeader">
              {standing.text}
            </Text>
          )}
        </View>
        {run.layout && <OutlinePreview onHeader loop={run.layout.path} size={OUTLINE_SIZE} />}
      </View>
      <View style={styles.sideBySide}>
        <View style={styles.words}>
          <Text color="onHeader" medium>
            {run.driver?.name}
          </Text>
          <Text variant="label" color="softOnHeader">
            {run.circuitName}
          </Text>
        </View>
        <Icon name="chevron-forward" color="softOnHeader" size={20} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  panel: { gap: space.md },
  sideBySide: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  time: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: space.sm },
  words: { flex: 1, alignItems: 'flex-start', gap: space.xs },
});

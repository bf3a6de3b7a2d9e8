import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text, Touchable } from '../../components/ui';
import { formatLapTime } from '../../helpers/format';
import { useSessionSummary } from '../../hooks/sessions/useSessionSummary';
import { space } from '../../theme/tokens';
import { RowStatus } from './RowStatus';
import { rowWording, type RowContext } from './rowWording';

interface Props {
  sessionId: string;
  under?: RowContext;
}

/** A session with its best lap and status, as a line of a RowGroup. It opens the session. */
export function SessionRow({ sessionId, under }: Props): ReactElement | null {
  const navigation = useNavigation();
  const summary = useSessionSummary(sessionId);
  if (!summary) return null;

  const { title, facts, place } = rowWording(summary, under);
  return (
    <Touchable onPress={() => navigation.navigate('Session', { sessionId })} style={styles.row}>
      <View style={styles.line}>
        <Text medium numberOfLines={1} style={styles.words}>
          {title}
          {place !== null && <Text variant="label" color="soft">{` · ${place}`}</Text>}
        </Text>
        <BestTime timeMs={summary.bestLap?.timeMs} />
      </View>
      <View style={styles.line}>
        <Text variant="label" color="soft" style={styles.words}>
          {facts}
        </Text>
        <RowStatus sessionId={sessionId} saysReady={under === 'trackDay'} />
      </View>
    </Touchable>
  );
}

function BestTime({ timeMs }: { timeMs: number | undefined }): ReactElement {
  if (timeMs === undefined) {
    return (
      <Text variant="label" color="soft">
        No valid lap
      </Text>
    );
  }
  return (
    <Text variant="heading" tabular aria-label={`best lap ${formatLapTime(timeMs)}`}>
      {formatLapTime(timeMs)}
    </Text>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: space.lg, paddingVertical: space.md },
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: space.md },
  // What would squeeze the words to less than half of the row goes under them.
  words: { flexGrow: 1, flexBasis: '50%' },
});

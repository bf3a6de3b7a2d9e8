import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton, Text, Touchable } from '../../components/ui';
import { formatDayAndClock, formatLapTime } from '../../helpers/format';
import type { TrendPoint } from '../../services/sessions/trends';
import { size, space } from '../../theme/tokens';

interface Props {
  points: TrendPoint[];
  selected: number;
  onSelect: (index: number) => void;
}

/** Reads out the chart's selected session. Its arrows do what a gloved tap on a dot can't. */
export function SessionStepper({ points, selected, onSelect }: Props): ReactElement {
  const navigation = useNavigation();
  const { session, lap } = points[selected];
  const [time, when] = [formatLapTime(lap.timeMs), formatDayAndClock(session.startedAt)];
  return (
    <View style={styles.stepper}>
      <IconButton
        icon="chevron-back"
        ground="field"
        label="Earlier session"
        disabled={selected === 0}
        onPress={() => onSelect(selected - 1)}
      />
      <Touchable
        aria-label={`Open session: ${time}, ${when}`}
        aria-live="polite"
        onPress={() => navigation.navigate('Session', { sessionId: session.id })}
        style={styles.session}
      >
        <Text variant="heading" color="accent" tabular>
          {time}
        </Text>
        <Text variant="label" color="soft">
          {when}
        </Text>
      </Touchable>
      <IconButton
        icon="chevron-forward"
        ground="field"
        label="Later session"
        disabled={selected === points.length - 1}
        onPress={() => onSelect(selected + 1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  session: { flex: 1, minHeight: size.target, alignItems: 'center', justifyContent: 'center' },
});

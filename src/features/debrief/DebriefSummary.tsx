import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Notice, Text } from '../../components/ui';
import { formatLapTime } from '../../helpers/format';
import type { SessionDebrief } from '../../services/debrief/sessionDebrief';
import { space } from '../../theme/tokens';
import { CourseMap } from '../map/CourseMap';
import { cardHeadline, referenceProblem, referenceWording } from './cardWording';

const MAP_HEIGHT = 176;
const LEAST_MAP_WIDTH = 140;

function LapAgainstReference({ debrief }: { debrief: SessionDebrief }): ReactElement {
  const { lap, referenceUse } = debrief;
  const { gap, origin } = referenceWording(debrief);
  return (
    <View accessible style={styles.times}>
      <Text variant="label" color="soft">
        Lap {lap.number}
      </Text>
      <Text variant="display" tabular color={referenceUse === 'personalBest' ? 'best' : 'text'}>
        {formatLapTime(lap.timeMs)}
      </Text>
      <Text variant="label" medium>
        {gap}
      </Text>
      <Text variant="caption" color="soft">
        {origin}
      </Text>
    </View>
  );
}

interface Props {
  debrief: SessionDebrief;
  onOpenCorner: (corner: number) => void;
}

/** The lap and its reference, where the named corners are, and the verdict in a sentence. */
export function DebriefSummary({ debrief, onOpenCorner }: Props): ReactElement {
  const { layout, findings } = debrief;
  const named = findings.map(({ finding }) => finding.corner);
  const problem = referenceProblem(debrief);

  return (
    <View>
      <View style={styles.top}>
        <LapAgainstReference debrief={debrief} />
        <View style={styles.map}>
          <CourseMap
            label="Map of the corners to work on"
            height={MAP_HEIGHT}
            loop={layout.path}
            startLine={layout.startLine}
            corners={layout.corners.filter(({ n }) => named.includes(n))}
            highlighted={named}
            onTapCorner={onOpenCorner}
          />
        </View>
      </View>
      <View style={styles.verdict}>
        {problem !== null && <Notice tone="warning" message={problem} />}
        <Text role="heading">{cardHeadline(debrief)}</Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  top: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
  times: { paddingLeft: space.lg, paddingVertical: space.lg },
  // With large text the map goes under the times.
  map: { flexGrow: 1, flexBasis: LEAST_MAP_WIDTH },
  verdict: { gap: space.sm, paddingHorizontal: space.lg, paddingBottom: space.md },
});

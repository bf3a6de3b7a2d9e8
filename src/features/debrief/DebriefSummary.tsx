import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Notice, Text } from '../../components/ui';
import type { SessionDebrief } from '../../services/debrief/sessionDebrief';
import { space } from '../../theme/tokens';
import { CourseMap } from '../map/CourseMap';
import { cardHeadline, comparedLines, referenceProblem } from './cardWording';

const MAP_HEIGHT = 148;

interface Props {
  debrief: SessionDebrief;
  onOpenCorner: (corner: number) => void;
}

/** The verdict in a sentence, the laps behind it, and where its corners are. */
export function DebriefSummary({ debrief, onOpenCorner }: Props): ReactElement {
  const { layout, findings, referenceUse } = debrief;
  const named = findings.map(({ finding }) => finding.corner);
  const problem = referenceProblem(debrief);

  return (
    <View style={styles.summary}>
      <View style={styles.words}>
        <Text
          variant="heading"
          role="heading"
          color={referenceUse === 'personalBest' ? 'best' : 'text'}
        >
          {cardHeadline(debrief)}
        </Text>
        <View>
          {comparedLines(debrief).map((line) => (
            <Text key={line} variant="label" color="soft">
              {line}
            </Text>
          ))}
        </View>
        {problem !== null && <Notice tone="warning" message={problem} />}
      </View>
      {named.length > 0 && (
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
      )}
    </View>
  );
}

// The map stands beside the words where both fit, and else under them.
const styles = StyleSheet.create({
  summary: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', padding: space.lg },
  words: { flexGrow: 1, flexBasis: 260, gap: space.xs },
  map: { flexGrow: 1, flexBasis: 220 },
});

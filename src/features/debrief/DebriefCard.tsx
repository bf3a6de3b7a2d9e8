import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Row, RowGroup, Toggle } from '../../components/ui';
import type { DebriefState } from '../../hooks/debrief/useDebrief';
import { usePreferences } from '../../hooks/settings/usePreferences';
import { DebriefSummary } from './DebriefSummary';
import { findingAdvice, findingTitle } from './debriefWording';
import { MissingDebrief } from './MissingDebrief';

/** About the card's height with three corners, so that the lap table hardly moves when it comes. */
const USUAL_HEIGHT = 460;

export function DebriefCard({ state }: { state: DebriefState }): ReactElement {
  const navigation = useNavigation();
  const { speedUnit } = usePreferences();
  const { data: debrief, isPlaceholderData: isOutdated } = state.query;
  if (!debrief) return <MissingDebrief state={state} loadingHeight={USUAL_HEIGHT} />;
  const { lap, findings } = debrief;

  function openCorner(corner: number): void {
    const referenceLapId = findings.find(({ finding }) => finding.corner === corner)?.fasterLap.id;
    navigation.navigate('Analysis', { lapIds: [lap.id], referenceLapId, corner });
  }

  return (
    <View aria-busy={isOutdated} style={isOutdated && styles.outdated}>
      <RowGroup>
        <DebriefSummary debrief={debrief} onOpenCorner={openCorner} />
        {findings.map(({ finding }) => (
          <Row
            key={finding.corner}
            title={findingTitle(finding)}
            subtitle={findingAdvice(finding, speedUnit)}
            onPress={() => openCorner(finding.corner)}
          />
        ))}
        {state.sameSurface && (
          <Row
            title="Best in the same conditions"
            subtitle="Your fastest lap was on a wetter or drier track."
            control={<Toggle label="Use the best in the same conditions" {...state.sameSurface} />}
          />
        )}
      </RowGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  outdated: { opacity: 0.5 },
});

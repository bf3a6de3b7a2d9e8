import { useState, type ReactElement } from 'react';
import { LapAnalysis } from '../../features/analysis/LapAnalysis';
import { SetupsButton } from '../../features/analysis/SetupsButton';
import { RecordScreen } from '../../features/shell/RecordScreen';
import { Screen } from '../../features/shell/Screen';
import { formatDayAndClock, joinFacts } from '../../helpers/format';
import { useSelection } from '../../hooks/analysis/useSelection';
import type { ScreenProps } from '../../navigation/routes';
import type { ReferenceChoice } from '../../services/analysis/selection';

export function AnalysisScreen({ route }: ScreenProps<'Analysis'>): ReactElement {
  const { lapIds, referenceLapId, corner } = route.params;
  const [choice, setChoice] = useState<ReferenceChoice | null>(
    referenceLapId === undefined ? null : { kind: 'lap', lapId: referenceLapId },
  );

  return (
    <RecordScreen subject="Session" query={useSelection(lapIds, choice)}>
      {(selection) => (
        <Screen
          wide
          title="Analysis"
          subtitle={joinFacts(
            selection.laps[0].driverName,
            formatDayAndClock(selection.laps[0].session.startedAt),
          )}
          actions={<SetupsButton selection={selection} />}
        >
          <LapAnalysis selection={selection} firstCorner={corner} onChooseReference={setChoice} />
        </Screen>
      )}
    </RecordScreen>
  );
}

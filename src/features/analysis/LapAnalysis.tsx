import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Button, Prompt, QueryView, ScrollBody } from '../../components/ui';
import { useAnalysis } from '../../hooks/analysis/useAnalysis';
import type { ReferenceChoice, Selection } from '../../services/analysis/selection';
import { LapProblems } from './LapProblems';
import { Workbench } from './Workbench';

interface Props {
  selection: Selection;
  firstCorner?: number;
  onChooseReference: (choice: ReferenceChoice) => void;
}

/** Compares the selected laps, and says why where one can't be. */
export function LapAnalysis({ selection, firstCorner, onChooseReference }: Props): ReactElement {
  const navigation = useNavigation();
  const query = useAnalysis(selection);
  const picker = { selection, isChanging: query.isPlaceholderData, onChoose: onChooseReference };
  const sessionId = selection.laps[0].session.id;

  return (
    <QueryView query={query} wholePage>
      {({ analysis, problems }) => {
        const notices = (
          <LapProblems problems={problems} selection={selection} onRetry={query.refetch} />
        );
        if (analysis) {
          return (
            <Workbench
              analysis={analysis}
              referencePicker={picker}
              firstCorner={firstCorner}
              notices={notices}
            />
          );
        }
        return (
          <ScrollBody>
            <Prompt icon="analytics-outline" title="Nothing to chart" />
            {notices}
            <Button
              icon="map-outline"
              label="Show the whole recording"
              onPress={() => navigation.navigate('RecordingMap', { sessionId })}
            />
          </ScrollBody>
        );
      }}
    </QueryView>
  );
}

import type { ReactElement } from 'react';
import { CorrectSessionForm } from '../../features/import/assignment/CorrectSessionForm';
import { WithChoices } from '../../features/import/assignment/WithChoices';
import { RecordScreen } from '../../features/shell/RecordScreen';
import { useSessionToCorrect } from '../../hooks/imports/useCorrectSession';
import type { ScreenProps } from '../../navigation/routes';

export function CorrectSessionScreen({ route }: ScreenProps<'CorrectSession'>): ReactElement {
  return (
    <RecordScreen subject="Session" query={useSessionToCorrect(route.params.sessionId)}>
      {(toCorrect) => (
        <WithChoices title="Correct session">
          {(choices) => <CorrectSessionForm {...toCorrect} choices={choices} />}
        </WithChoices>
      )}
    </RecordScreen>
  );
}

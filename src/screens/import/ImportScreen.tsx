import type { ReactElement } from 'react';
import { WithChoices } from '../../features/import/assignment/WithChoices';
import { LoggerImport } from '../../features/loggers/LoggerImport';
import { RecordScreen } from '../../features/shell/RecordScreen';
import { useLogger } from '../../hooks/loggers/useLoggers';
import type { ScreenProps } from '../../navigation/routes';

export function ImportScreen({ route }: ScreenProps<'Import'>): ReactElement {
  return (
    <RecordScreen subject="Logger" query={useLogger(route.params.loggerId)}>
      {(logger) => (
        <WithChoices title="Import">
          {(choices) => <LoggerImport key={logger.id} logger={logger} choices={choices} />}
        </WithChoices>
      )}
    </RecordScreen>
  );
}

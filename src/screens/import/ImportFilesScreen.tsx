import type { ReactElement } from 'react';
import { FileImport } from '../../features/import/FileImport';
import { WithChoices } from '../../features/import/assignment/WithChoices';
import type { ScreenProps } from '../../navigation/routes';

export function ImportFilesScreen({ route }: ScreenProps<'ImportFiles'>): ReactElement {
  return (
    <WithChoices title="Import">
      {(choices) => <FileImport jobIds={route.params.jobIds} choices={choices} />}
    </WithChoices>
  );
}

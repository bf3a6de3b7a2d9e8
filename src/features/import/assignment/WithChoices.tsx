import type { ReactElement } from 'react';
import { Prompt } from '../../../components/ui';
import {
  useAssignmentChoices,
  type AssignmentChoices,
} from '../../../hooks/imports/useAssignmentChoices';
import { useMayWrite } from '../../../hooks/teams/useTeam';
import { RecordScreen } from '../../shell/RecordScreen';
import { Screen } from '../../shell/Screen';

interface Props {
  title: string;
  children: (choices: AssignmentChoices) => ReactElement;
}

/** Shows a screen that assigns runs once the team's records are there, and while the role allows. */
export function WithChoices({ title, children }: Props): ReactElement {
  const query = useAssignmentChoices();
  if (useMayWrite('session')) {
    return (
      <RecordScreen subject={title} query={query}>
        {children}
      </RecordScreen>
    );
  }
  return (
    <Screen title={title}>
      <Prompt icon="lock-closed-outline" title="Only the owner or a mechanic can do this" />
    </Screen>
  );
}

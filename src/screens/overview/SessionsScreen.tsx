import type { ReactElement } from 'react';
import { QueryView } from '../../components/ui';
import { ImportAction } from '../../features/sessions/ImportAction';
import { SessionList } from '../../features/sessions/SessionList';
import { OpenHandoverButton } from '../../features/sharing/OpenHandoverButton';
import { Screen } from '../../features/shell/Screen';
import { useTeamSessions } from '../../hooks/sessions/useSessionList';

export function SessionsScreen(): ReactElement {
  const query = useTeamSessions();
  return (
    <Screen
      title="Sessions"
      actions={
        <>
          <OpenHandoverButton inTitleBar />
          <ImportAction />
        </>
      }
    >
      <QueryView query={query} wholePage>
        {(teamSessions) => <SessionList {...teamSessions} />}
      </QueryView>
    </Screen>
  );
}

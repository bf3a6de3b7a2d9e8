import type { ReactElement } from 'react';
import { Button, Prompt } from '../../components/ui';
import { useMayWrite } from '../../hooks/teams/useTeam';
import { useOpenImport } from '../import/useOpenImport';
import { OpenHandoverButton } from '../sharing/OpenHandoverButton';

export function NoSessions(): ReactElement {
  const mayImport = useMayWrite('session');
  const openImport = useOpenImport();

  if (!mayImport) {
    return (
      <Prompt
        icon="stopwatch-outline"
        title="No sessions yet"
        message="Runs show here once the owner or a mechanic has imported them."
      >
        <OpenHandoverButton />
      </Prompt>
    );
  }
  return (
    <Prompt
      icon="stopwatch-outline"
      title="Import your first session"
      message="Take a run off your logger, or from a file on this phone. It needs no internet."
    >
      <Button variant="filled" icon="download-outline" label="Import" onPress={openImport} />
    </Prompt>
  );
}

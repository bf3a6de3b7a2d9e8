import type { ReactElement } from 'react';
import { IconButton } from '../../components/ui';
import { useMayWrite } from '../../hooks/teams/useTeam';
import { useOpenImport } from '../import/useOpenImport';

/** The title bar's way to Import, for the roles that may. */
export function ImportAction(): ReactElement | null {
  const mayImport = useMayWrite('session');
  const openImport = useOpenImport();
  if (!mayImport) return null;
  return (
    <IconButton icon="download-outline" color="accent" label="Import a run" onPress={openImport} />
  );
}

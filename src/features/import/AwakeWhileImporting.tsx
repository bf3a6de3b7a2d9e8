import { useKeepAwake } from 'expo-keep-awake';
import type { ReactElement } from 'react';
import { useIsImporting } from '../../hooks/imports/useIsImporting';

function StayAwake(): null {
  // On Android, letting go rejects once the activity has gone, and then nothing is held anyway.
  useKeepAwake('import', { suppressDeactivateWarnings: true });
  return null;
}

/** A phone that locks stops the app, and leaves the logger's Wi-Fi. This works on every screen. */
export function AwakeWhileImporting(): ReactElement | null {
  return useIsImporting() ? <StayAwake /> : null;
}

import type { ReactElement } from 'react';
import { Confirmation } from '../../components/ui';
import { useSignOut } from '../../hooks/account/useAccountActions';
import { useUnsavedImportCount } from '../../hooks/imports/useUnsavedImportCount';
import { useSyncStatus } from '../../hooks/sync/useSync';
import { unsentWorkWarning } from './signOutWording';

const NOTHING_IS_LOST =
  'Your teams’ records leave this phone and stay on the server. You need the internet to sign in again.';

export function SignOutSheet({ onClose }: { onClose: () => void }): ReactElement {
  const signOut = useSignOut();
  const warning = unsentWorkWarning({
    changeCount: useSyncStatus().waitingCount,
    importCount: useUnsavedImportCount(),
  });
  return (
    <Confirmation
      title={warning ? 'Some work hasn’t been sent' : 'Sign out?'}
      message={warning ?? NOTHING_IS_LOST}
      confirmLabel={warning ? 'Sign out and lose it' : 'Sign out'}
      cancelLabel="Stay signed in"
      onConfirm={signOut.mutateAsync}
      onClose={onClose}
    />
  );
}

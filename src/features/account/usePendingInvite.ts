import { useEffect } from 'react';
import { createStore, useStore } from 'zustand';
import { useServices } from '../../hooks/core/useServices';
import { codeInInviteLink } from './inviteLink';

interface PendingInvite {
  inviteCode: string;
}

// Outside the screens, which all start afresh whenever the user or the team changes.
const pendingInvite = createStore<PendingInvite | null>(() => null);

/** The invite link that was opened last, until the user has answered it or turned away. */
export function usePendingInvite(): PendingInvite | null {
  const { links } = useServices();
  useEffect(
    () =>
      links.onLink((url) => {
        const inviteCode = codeInInviteLink(url);
        if (inviteCode) pendingInvite.setState({ inviteCode }, true);
      }),
    [links],
  );
  return useStore(pendingInvite);
}

export function forgetPendingInvite(): void {
  pendingInvite.setState(null, true);
}

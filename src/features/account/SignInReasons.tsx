import type { ReactElement } from 'react';
import { Notice } from '../../components/ui';
import { useAccount } from '../../hooks/account/useAccount';
import { usePendingInvite } from './usePendingInvite';

/** Why Sign in is showing, for a user who expected another screen. */
export function SignInReasons(): ReactElement {
  const { status } = useAccount();
  const invite = usePendingInvite();
  return (
    <>
      {status === 'ended' && (
        <Notice
          tone="warning"
          message="Your sign-in has ended. Any unsent work is still on this phone, and goes out when you sign in again."
        />
      )}
      {invite && <Notice message="Sign in or create an account, and your invite will open." />}
    </>
  );
}

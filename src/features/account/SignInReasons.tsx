import type { ReactElement } from 'react';
import { Notice } from '../../components/ui';
import { usePendingInvite } from './usePendingInvite';

/** Why Sign in is showing, for a user who expected another screen. */
export function SignInReasons(): ReactElement {
  const invite = usePendingInvite();
  return (
    <>{invite && <Notice message="Sign in or create an account, and your invite will open." />}</>
  );
}

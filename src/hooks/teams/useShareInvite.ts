import { useMutation } from '@tanstack/react-query';
import type { Action } from '../core/action';
import { useServices } from '../core/useServices';

/** Takes the message, and opens the system's share sheet. */
export function useShareInvite(): Action<string> {
  const { sharing } = useServices();
  return useMutation({ mutationFn: (message) => sharing.shareText(message) });
}

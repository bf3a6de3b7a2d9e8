import { useMutation } from '@tanstack/react-query';
import type { Action } from '../core/action';
import { useServices } from '../core/useServices';

export function useOpenUrl(): Action<string> {
  const { links } = useServices();
  return useMutation({ mutationFn: (url) => links.openUrl(url) });
}

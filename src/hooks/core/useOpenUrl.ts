import { useMutation } from '@tanstack/react-query';
import type { Action } from './action';
import { useServices } from './useServices';

export function useOpenUrl(): Action<string> {
  const { links } = useServices();
  return useMutation({ mutationFn: (url) => links.openUrl(url) });
}

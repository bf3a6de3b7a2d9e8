import { useMutation, useQueryClient } from '@tanstack/react-query';
import { queryKeys } from '../../lib/queryKeys';
import type { Action } from '../core/action';

export function useLocateAgain(): Action {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => queryClient.refetchQueries({ queryKey: queryKeys.phonePosition() }),
  });
}

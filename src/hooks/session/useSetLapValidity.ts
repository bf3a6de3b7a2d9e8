import { useMutation } from '@tanstack/react-query';
import type { LapValidity } from '../../../domain/records/session';
import type { Action } from '../core/action';
import { useTeamData } from '../core/useTeamData';

export function useSetLapValidity(): Action<LapValidity> {
  const { book } = useTeamData();
  return useMutation({ mutationFn: (record) => book.save([{ kind: 'lapValidity', record }]) });
}

import { useMutation } from '@tanstack/react-query';
import type { Engine } from '../../../domain/records/garage';
import { readingOf } from '../../services/garage/engines';
import type { Action } from '../core/action';
import { useTeamData } from '../core/useTeamData';

interface EngineEdit extends Pick<Engine, 'id' | 'model' | 'serial'> {
  hours: number | null;
  hoursChanged: boolean;
}

/** Only changed hours are a new reading: it would hide the runs that are yet to be imported. */
export function useSaveEngine(): Action<EngineEdit> {
  const { book } = useTeamData();
  return useMutation({
    mutationFn({ hours, hoursChanged, ...details }) {
      const stored = book.records().get('engine', details.id);
      const reading = stored && !hoursChanged ? stored : readingOf(hours, new Date());
      return book.save([{ kind: 'engine', record: { ...reading, ...details } }]);
    },
  });
}

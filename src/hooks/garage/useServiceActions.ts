import { useMutation } from '@tanstack/react-query';
import type { ServiceRecord } from '../../../domain/records/garage';
import { attachFiles } from '../../services/garage/attachments';
import { repeatOf } from '../../services/garage/serviceItems';
import type { OutsideFile } from '../../services/services';
import type { Action } from '../core/action';
import { useTeamData } from '../core/useTeamData';
import { useNewId } from '../records/useIds';

export function useSaveServiceRecord(): Action<{ record: ServiceRecord; files: OutsideFile[] }> {
  const data = useTeamData();
  const newId = useNewId();
  return useMutation({
    mutationFn: ({ record, files }) =>
      attachFiles(data, newId, {
        owner: { ownerType: 'serviceRecord', ownerId: record.id },
        ownerDraft: { kind: 'serviceRecord', record },
        picked: files,
      }),
  });
}

/** Logs a record's work as done again now, and gives the new record. */
export function useRepeatService(): Action<ServiceRecord, ServiceRecord> {
  const { book } = useTeamData();
  const newId = useNewId();
  return useMutation({
    async mutationFn(latest) {
      const record = repeatOf(latest, newId(), new Date());
      await book.save([{ kind: 'serviceRecord', record }]);
      return record;
    },
  });
}

import { useMutation } from '@tanstack/react-query';
import type { LoggerOrder } from '../../services/imports/addJobs';
import type { Answers, ImportJob } from '../../services/imports/importJob';
import type { Action } from '../core/action';
import { useServices } from '../core/useServices';
import { useTeamData } from '../core/useTeamData';

export function useAddLoggerFiles(): Action<LoggerOrder> {
  return useMutation({ mutationFn: useTeamData().imports.addLoggerFiles });
}

/** Without answers, it just retries. */
export function useAnswerJobs(): Action<{ jobIds: string[] } & Partial<Answers>> {
  const { imports } = useTeamData();
  return useMutation({
    async mutationFn({ jobIds, ...answers }) {
      for (const jobId of jobIds) await imports.answer(jobId, answers);
    },
  });
}

export function useDiscardJob(): Action<string> {
  return useMutation({ mutationFn: useTeamData().imports.discard });
}

/** Hands the raw file to the system's share sheet. */
export function useExportJob(): Action<ImportJob> {
  const { files } = useTeamData();
  const { sharing } = useServices();
  return useMutation({
    async mutationFn({ id, fileName }) {
      const bytes = await files.read(id);
      await sharing.shareFile({ name: fileName, mime: 'application/octet-stream', bytes });
    },
  });
}

import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { sort } from 'd3-array';
import { useCallback } from 'react';
import { useStore } from 'zustand';
import { queryKeys } from '../../lib/queryKeys';
import { isAlreadyImported, isJobFor } from '../../services/imports/alreadyImported';
import { awaitsDownload } from '../../services/imports/downloadJob';
import { listLoggerFiles } from '../../services/imports/savedLoggers';
import type { LoggerFile } from '../../services/loggers/loggerClient';
import type { Records } from '../../services/records/records';
import { useOnReturn } from '../core/useOnReturn';
import { useTeamData } from '../core/useTeamData';
import { useWorkspace } from '../core/useWorkspace';
import { useTeamRecords } from '../records/useRecords';
import { useTeamContext } from '../teams/useTeamContext';

export interface ListedFile {
  file: LoggerFile;
  isImported: boolean;
  /** This phone's latest import of it. */
  jobId: string | undefined;
}

/** Connects to the logger and lists its files, newest first. */
export function useLoggerFiles(loggerId: string): UseQueryResult<LoggerFile[]> {
  const context = useTeamContext();
  const { imports } = useTeamData();
  const { sync } = useWorkspace();
  const query = useQuery({
    queryKey: queryKeys.loggerFiles(loggerId),
    async queryFn() {
      // The server is out of reach while the Wi-Fi is held.
      const files = await listLoggerFiles(context, loggerId).finally(sync.request);
      return sort(files, ({ date }) => -Date.parse(date));
    },
    // The list from the heat before would look as if the logger had nothing new.
    gcTime: 0,
  });
  // The user may be back from the Wi-Fi settings, or from the next heat. A download has priority.
  useOnReturn(() => {
    if (!imports.state.getState().some(awaitsDownload))
      void query.refetch({ cancelRefetch: false });
  });
  return query;
}

export function useListedFiles(loggerId: string, files: LoggerFile[] | undefined): ListedFile[] {
  const jobs = useStore(useTeamData().imports.state);
  const select = useCallback(
    (records: Records) =>
      files?.map((file) => ({
        file,
        isImported: isAlreadyImported(records, jobs, loggerId, file),
        jobId: jobs.findLast((job) => isJobFor(job, loggerId, file))?.id,
      })),
    [files, jobs, loggerId],
  );
  return useTeamRecords(select).data ?? [];
}

import { useCallback, useState } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { circuitName } from '../../services/circuits/teamCircuits';
import { isUnsaved, type ImportJob } from '../../services/imports/importJob';
import { questionOf, type Question } from '../../services/imports/questions';
import type { Records } from '../../services/records/records';
import { useTeamData } from '../core/useTeamData';
import { useTeamRecords } from '../records/useRecords';

/** What the team's records add to a job. */
export interface JobDetails {
  question: Question | null;
  /** Once there is a session to open. */
  sessionId?: string;
  driverName?: string;
  circuitName?: string;
}

export function useImportJob(jobId: string): ImportJob | undefined {
  return useStore(useTeamData().imports.state, (jobs) => jobs.find(({ id }) => id === jobId));
}

/** The imports that are no session yet, oldest first. */
export function useUnsavedJobs(): ImportJob[] {
  return useStore(
    useTeamData().imports.state,
    useShallow((jobs) => jobs.filter(isUnsaved)),
  );
}

/** The unsaved imports, those that have been saved since the screen opened, and those named. */
export function useJobsOfVisit(jobIds: readonly string[] = []): ImportJob[] {
  const jobs = useStore(useTeamData().imports.state);
  const [savedBefore] = useState(() => jobs.filter((job) => !isUnsaved(job)).map(({ id }) => id));
  return jobs.filter(({ id }) => jobIds.includes(id) || !savedBefore.includes(id));
}

/** How far the job's download or reading is, 0 to 1. Null while neither is under way. */
export function useStepProgress(jobId: string): number | null {
  return useStore(useTeamData().imports.progress, (progress) => progress[jobId] ?? null);
}

function detailsOf(records: Records, job: ImportJob): JobDetails {
  const session = isUnsaved(job) ? undefined : records.get('session', job.sessionId);
  return {
    question: questionOf(records, job),
    sessionId: session?.id,
    driverName: records.get('driver', (session ?? job.assignment)?.driverId ?? null)?.name,
    circuitName: session && circuitName(records, session.circuitId),
  };
}

export function useJobDetails(job: ImportJob): JobDetails {
  const select = useCallback((records: Records) => detailsOf(records, job), [job]);
  return useTeamRecords(select).data ?? { question: null };
}

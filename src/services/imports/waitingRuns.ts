import type { StartLine } from '../../../domain/records/circuit';
import type { ProcessedRun } from '../../telemetry/processRun';
import type { JobStore } from './jobStore';

export interface TimedRun extends ProcessedRun {
  sessionId: string;
  /** Where the laps were looked for, if the logger hadn't timed them. */
  startLines: StartLine[];
}

export function wasTimedAt(run: TimedRun, startLines: StartLine[]): boolean {
  return JSON.stringify(run.startLines) === JSON.stringify(startLines);
}

/** By job id, the runs that have been read but not saved, so that an answer needs no second read. */
export function waitingRunsOf(jobs: JobStore): Map<string, TimedRun> {
  const runs = new Map<string, TimedRun>();
  jobs.state.subscribe(() => {
    for (const jobId of runs.keys()) if (jobs.find(jobId)?.stage !== 'read') runs.delete(jobId);
  });
  return runs;
}

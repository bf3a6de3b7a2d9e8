import type { WithLock } from '../../lib/concurrency';
import { Failure } from '../../lib/errors';
import type { TeamContext } from '../teamContext';
import type { JobStore } from './jobStore';
import type { TimedRun } from './waitingRuns';

export interface ImportContext extends TeamContext {
  jobs: JobStore;
  waitingRuns: Map<string, TimedRun>;
  /** Adding, saving and discarding take turns, since each decides who owns a job's files. */
  withLock: WithLock;
}

/** Ends the work on a job that has been discarded, or whose team has left the phone. */
export function stopIfUnwanted({ jobs, closed }: ImportContext, jobId: string): void {
  if (closed.aborted || !jobs.find(jobId)) throw new Failure('refused', 'The import was stopped.');
}

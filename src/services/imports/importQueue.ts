import { coalesce, createLock } from '../../lib/concurrency';
import { reportUnexpected } from '../../lib/errors';
import type { RecordingFile } from '../../telemetry/recording';
import type { JsonStore } from '../storage/jsonStore';
import type { TeamContext } from '../teamContext';
import { addFile, addLoggerFiles, type LoggerOrder } from './addJobs';
import { answerJob } from './answerJob';
import { awaitsDownload, downloadJob } from './downloadJob';
import { discardJob, followSessions, forgetFinished } from './followSessions';
import type { ImportContext } from './importContext';
import type { Answers, ImportJob } from './importJob';
import { JobStore } from './jobStore';
import { awaitsReading, readJob } from './readJob';
import { waitingRunsOf } from './waitingRuns';

/** One team's imports on this phone. Each call resolves once it is stored, and the work follows. */
export interface ImportQueue extends Pick<JobStore, 'state' | 'progress'> {
  /** Picks up where the app last stopped. */
  start(onWifiReleased: () => void): void;
  /** Passes over files that are imported already, or on their way. */
  addLoggerFiles(order: LoggerOrder): Promise<void>;
  /** Resolves with the job's id. The file is read at once, and then waits for its assignment. */
  addFile(file: RecordingFile): Promise<string>;
  /** Also retries a job that has failed. */
  answer(jobId: string, answers: Partial<Answers>): Promise<void>;
  discard(jobId: string): Promise<void>;
  /** Resolves once every job has come as far as it can without the server or the user. */
  idle(): Promise<void>;
}

/** Takes the jobs that are due through one step, one at a time. A failure stops only its own job. */
function worker(
  context: ImportContext,
  isDue: (job: ImportJob) => boolean,
  step: (job: ImportJob) => Promise<void>,
): () => Promise<void> {
  const { jobs, closed } = context;
  const nextJob = (): ImportJob | undefined =>
    closed.aborted ? undefined : jobs.all().find(isDue);

  return coalesce(async () => {
    for (let job = nextJob(); job; job = nextJob()) {
      jobs.showProgress(job.id, 0);
      try {
        await step(job);
      } catch (error) {
        reportUnexpected(context.services.crashReporter, error);
        await jobs.fail(job.id, error);
      }
      jobs.showProgress(job.id, undefined);
    }
  });
}

export async function openImportQueue(
  team: TeamContext,
  jsonStore: JsonStore,
): Promise<ImportQueue> {
  const jobs = await JobStore.open(jsonStore);
  const withLock = createLock();
  const context = { ...team, jobs, withLock, waitingRuns: waitingRunsOf(jobs) };
  const report = (error: unknown): void => reportUnexpected(team.services.crashReporter, error);
  let afterDownload = (): void => undefined;

  const follow = coalesce(() => followSessions(context).catch(report));
  // Two workers, so that the first run's laps are there while the second is still downloading.
  const read = worker(
    context,
    (job) => awaitsReading(team.book.records(), job),
    (job) => readJob(context, job).then(follow),
  );
  const download = worker(context, awaitsDownload, async (job) => {
    await downloadJob(context, job).finally(afterDownload);
    void read();
  });

  function wake(): void {
    for (const work of [follow, read, download]) void work();
  }

  return {
    state: jobs.state,
    progress: jobs.progress,
    start(onWifiReleased) {
      afterDownload = onWifiReleased;
      team.book.state.subscribe(wake);
      forgetFinished(context).catch(report);
      wake();
    },
    addLoggerFiles: (order) => withLock(() => addLoggerFiles(context, order)).finally(wake),
    addFile: (file) => withLock(() => addFile(context, file)).finally(wake),
    answer: (jobId, answers) => withLock(() => answerJob(context, jobId, answers)).finally(wake),
    discard: (jobId) => discardJob(context, jobId),
    idle: () => download().then(read).then(follow),
  };
}

import { Failure } from '../../lib/errors';
import type { ImportContext } from './importContext';
import type { Answers, ImportJob } from './importJob';

const TOO_LATE_MESSAGE = 'This run has been imported meanwhile. Correct its session instead.';

function isFailedDownload({ stage, failure }: ImportJob): boolean {
  return stage === 'download' && failure !== null;
}

export async function answerJob(
  { jobs }: ImportContext,
  jobId: string,
  answers: Partial<Answers>,
): Promise<void> {
  const job = jobs.find(jobId);
  if (!job) return;
  if (answers.assignment && (job.stage === 'upload' || job.stage === 'ready'))
    throw new Failure('refused', TOO_LATE_MESSAGE);
  await jobs.update(jobId, { ...answers, failure: null, unfinishedReads: 0 });

  // Losing the Wi-Fi fails all of a logger's downloads, so one Retry takes them all up.
  if (!isFailedDownload(job)) return;
  for (const { id, source } of jobs.all().filter(isFailedDownload)) {
    if (source?.loggerId === job.source?.loggerId) await jobs.update(id, { failure: null });
  }
}

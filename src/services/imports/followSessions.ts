import type { ImportReceipt } from '../records/layers/layers';
import type { BookState } from '../records/layers/layerStack';
import { importedSessionOf } from '../records/queuedEdit';
import { importedSession } from './alreadyImported';
import type { ImportContext } from './importContext';
import { isUnsaved, type ImportJob, type Stage } from './importJob';

function receiptOf({ receipts }: BookState, job: ImportJob): ImportReceipt | undefined {
  return receipts.find(({ rawKey }) => rawKey === job.id);
}

/** The records know best: the app may have ended after saving a session, but before noting it. */
function fateOf(state: BookState, job: ImportJob): Stage | 'refused' | 'deleted' {
  if (state.queue.some((edit) => importedSessionOf(edit)?.rawKey === job.id)) return 'upload';
  if (job.stage === 'upload' && receiptOf(state, job)?.outcome === 'refused') return 'refused';

  const session = importedSession(state.records, job.sessionId);
  if (!session) return isUnsaved(job) ? job.stage : 'deleted';
  if (session.rawKey !== job.id) return 'duplicate';
  return state.records.isPending('session', session.id) ? job.stage : 'ready';
}

async function dismissReceipt({ book }: ImportContext, job: ImportJob): Promise<void> {
  const receipt = receiptOf(book.state.getState(), job);
  if (receipt) await book.dismissReceipt(receipt.id);
}

function removeFiles({ files }: ImportContext, job: ImportJob): Promise<void> {
  return files.remove([job.id, ...job.sampleKeys]);
}

async function followSession(context: ImportContext, job: ImportJob): Promise<void> {
  const { book, jobs } = context;
  const state = book.state.getState();
  const fate = fateOf(state, job);
  if (fate === job.stage) return;

  if (fate === 'refused') {
    const message = receiptOf(state, job)?.message ?? 'The server refused this run.';
    return jobs.update(job.id, { stage: 'read', failure: { message, isBadFile: false } });
  }
  await dismissReceipt(context, job);
  if (fate === 'duplicate') await removeFiles(context, job);
  if (fate === 'deleted') await jobs.remove(job.id);
  else await jobs.update(job.id, { stage: fate, failure: null });
}

/** Brings each job in line with what has become of its session. */
export function followSessions(context: ImportContext): Promise<void> {
  return context.withLock(async () => {
    for (const job of context.jobs.all()) await followSession(context, job);
  });
}

/** Gives up a run that is no session, with its files and the notes that wait for it. */
export function discardJob(context: ImportContext, jobId: string): Promise<void> {
  const { book, jobs } = context;
  return context.withLock(async () => {
    const job = jobs.find(jobId);
    const fate = job && fateOf(book.state.getState(), job);
    if (!job || (fate !== 'download' && fate !== 'read')) return;

    await dismissReceipt(context, job);
    await removeFiles(context, job);
    await jobs.remove(jobId);
  });
}

/** A logger's duplicate stays, since nothing else shows that its file has been imported. */
export function forgetFinished({ jobs, withLock }: ImportContext): Promise<void> {
  return withLock(async () => {
    for (const { id, stage, source } of jobs.all()) {
      if (stage === 'ready' || (stage === 'duplicate' && !source)) await jobs.remove(id);
    }
  });
}

import { min } from 'd3-array';
import { sessionIdOf } from '../../../domain/ids';
import { Failure } from '../../lib/errors';
import { readRecording } from '../../telemetry/formats/readRecording';
import { centreOf } from '../../telemetry/laps/centreOf';
import { stageOf } from '../../telemetry/pause';
import { processRun } from '../../telemetry/processRun';
import { pauseForScreen } from '../pauseForScreen';
import type { Records } from '../records/records';
import { importedSession } from './alreadyImported';
import { stopIfUnwanted, type ImportContext } from './importContext';
import type { ImportJob, RunFacts } from './importJob';
import { believableStart, questionOf } from './questions';
import { circuitIdOfRun, startLinesAt } from './runCircuit';
import { fullLapTimesMs } from './sameRun';
import { saveSession, type TimedRun } from './saveSession';

/** A file that runs the phone out of memory must not end the app at every launch. */
const MAX_UNFINISHED_READS = 3;
const KEEPS_STOPPING_MESSAGE =
  'Kerbline keeps being closed while it reads this file. Close other apps, then retry.';

/** Of the whole step. The rest goes into the laps. */
const READING_SHARE = 0.6;

export function awaitsReading(records: Records, job: ImportJob): boolean {
  if (job.stage !== 'read' || job.failure !== null) return false;
  return !importedSession(records, job.sessionId) && questionOf(records, job) === null;
}

async function timeRun(
  context: ImportContext,
  job: ImportJob,
  bytes: Uint8Array,
): Promise<Omit<TimedRun, 'sessionId'> & { facts: RunFacts }> {
  const { book, jobs } = context;
  const pause = pauseForScreen((fraction) => {
    stopIfUnwanted(context, job.id);
    jobs.showProgress(job.id, fraction);
  });
  const file = { name: job.fileName, bytes };
  const recording = await readRecording(file, stageOf(pause, 0, READING_SHARE));
  const centre = centreOf(recording);
  await pause(READING_SHARE);

  // A picked file is read while the user is still assigning it.
  const circuitId = circuitIdOfRun(book.records(), jobs.find(job.id) ?? job, centre);
  const startLines = startLinesAt(book.records(), circuitId);
  const run = await processRun(recording, { startLines }, stageOf(pause, READING_SHARE, 1));
  const facts = {
    startedAt: believableStart(recording.startedAt),
    durationMs: Math.round(recording.durationMs),
    centre,
    course: run.course,
    fullLapTimesMs: fullLapTimesMs(run.laps),
    bestLapMs: min(run.laps, ({ valid, timeMs }) => (valid ? timeMs : null)) ?? null,
  };
  return { ...run, circuitId, facts };
}

/** Reads a file that is on the phone, and saves its session unless there is something to ask. */
export async function readJob(context: ImportContext, job: ImportJob): Promise<void> {
  const { teamId, services, book, files, jobs } = context;
  if (job.unfinishedReads >= MAX_UNFINISHED_READS)
    throw new Failure('storage', KEEPS_STOPPING_MESSAGE);
  await jobs.update(job.id, { unfinishedReads: job.unfinishedReads + 1 });

  const bytes = await services.files.read(files.pathOf(job.id));
  const sessionId = job.sessionId ?? sessionIdOf(teamId, await services.crypto.sha256(bytes));
  if (importedSession(book.records(), sessionId)) return jobs.update(job.id, { sessionId });

  const { facts, ...run } = await timeRun(context, job, bytes);
  await jobs.update(job.id, { sessionId, facts, unfinishedReads: 0 });
  await context.withLock(() => saveSession(context, job.id, { ...run, sessionId }));
}

import { min } from 'd3-array';
import { sessionIdOf } from '../../../domain/ids';
import type { Position, StartLine } from '../../../domain/records/circuit';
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
import { circuitAt, circuitIdOfRun, startLinesAt } from './runCircuit';
import { fullLapTimesMs } from './sameRun';
import { saveSession } from './saveSession';
import { wasTimedAt, type TimedRun } from './waitingRuns';

/** A file that runs the phone out of memory must not end the app at every launch. */
const MAX_UNFINISHED_READS = 3;
const KEEPS_STOPPING_MESSAGE =
  'Kerbline keeps being closed while it reads this file. Close other apps, then retry.';

/** The share of the progress bar that reading the file takes. The rest is timing its laps. */
const READING_SHARE = 0.6;

export function awaitsReading(records: Records, job: ImportJob): boolean {
  if (job.stage !== 'read' || job.failure !== null) return false;
  return !importedSession(records, job.sessionId) && questionOf(records, job) === null;
}

/** A picked file is read before it is assigned, so it is timed where it was most likely driven. */
function startLinesFor(records: Records, job: ImportJob, centre: Position | null): StartLine[] {
  const circuitId = circuitIdOfRun(records, job, centre) ?? circuitAt(records, centre)?.id;
  return circuitId ? startLinesAt(records, circuitId) : [];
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

  const startLines = startLinesFor(book.records(), jobs.find(job.id) ?? job, centre);
  const run = await processRun(recording, { startLines }, stageOf(pause, READING_SHARE, 1));
  const facts = {
    startedAt: believableStart(recording.startedAt),
    durationMs: Math.round(recording.durationMs),
    centre,
    course: run.course,
    fullLapTimesMs: fullLapTimesMs(run.laps),
    bestLapMs: min(run.laps, ({ valid, timeMs }) => (valid ? timeMs : null)) ?? null,
  };
  return { ...run, startLines, facts };
}

/** Null for a file that is a session already. */
async function readRun(context: ImportContext, job: ImportJob): Promise<TimedRun | null> {
  const { teamId, services, book, files, jobs, waitingRuns } = context;
  if (job.unfinishedReads >= MAX_UNFINISHED_READS)
    throw new Failure('storage', KEEPS_STOPPING_MESSAGE);
  await jobs.update(job.id, { unfinishedReads: job.unfinishedReads + 1 });

  const bytes = await services.files.read(files.pathOf(job.id));
  const sessionId = job.sessionId ?? sessionIdOf(teamId, await services.crypto.sha256(bytes));
  if (importedSession(book.records(), sessionId)) {
    await jobs.update(job.id, { sessionId });
    return null;
  }

  const { facts, ...timed } = await timeRun(context, job, bytes);
  const run = { ...timed, sessionId };
  waitingRuns.set(job.id, run);
  await jobs.update(job.id, { sessionId, facts, unfinishedReads: 0 });
  return run;
}

function runReadBefore({ book, waitingRuns }: ImportContext, job: ImportJob): TimedRun | null {
  const run = waitingRuns.get(job.id);
  if (!run || !job.facts) return null;
  return wasTimedAt(run, startLinesFor(book.records(), job, job.facts.centre)) ? run : null;
}

/** Reads a file that is on the phone, and saves its session unless there is something to ask. */
export async function readJob(context: ImportContext, job: ImportJob): Promise<void> {
  const run = runReadBefore(context, job) ?? (await readRun(context, job));
  if (run) await context.withLock(() => saveSession(context, job.id, run));
}

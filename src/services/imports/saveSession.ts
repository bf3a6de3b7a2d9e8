import { lapIdOf } from '../../../domain/ids';
import type { Course } from '../../../domain/records/circuit';
import type { Session } from '../../../domain/records/session';
import type { ProcessedLap } from '../../telemetry/processRun';
import { pauseForScreen } from '../pauseForScreen';
import type { Draft } from '../records/drafts';
import { importedSession } from './alreadyImported';
import type { ImportContext } from './importContext';
import { sourceFileOf, type ImportJob } from './importJob';
import { settle, type Settled } from './questions';
import { startLinesAt } from './runCircuit';
import { ensureLayout, ensureSetup } from './sessionParts';
import { wasTimedAt, type TimedRun } from './waitingRuns';

async function storeLaps(
  { services, files, jobs }: ImportContext,
  job: ImportJob,
  sessionId: string,
  laps: ProcessedLap[],
): Promise<Draft[]> {
  const sampleKeys = laps.map(() => services.crypto.newId());
  await files.remove(job.sampleKeys);
  await jobs.update(job.id, { sampleKeys });

  const pause = pauseForScreen();
  const drafts: Draft[] = [];
  for (const [index, { file, ...lap }] of laps.entries()) {
    if (file) await files.store(sampleKeys[index], file);
    const sampleKey = file && sampleKeys[index];
    const id = lapIdOf(sessionId, lap.number);
    drafts.push({ kind: 'lap', record: { ...lap, id, sessionId, sampleKey } });
    await pause(index / laps.length);
  }
  return drafts;
}

async function sessionFields(
  context: ImportContext,
  { id: rawKey, fileName, source }: ImportJob,
  { assignment, circuitId, startedAt, durationMs }: Settled,
  course: Course | null,
): Promise<Omit<Session, 'id'>> {
  const records = context.book.records().withoutCopies();
  return {
    driverId: assignment.driverId,
    vehicleId: assignment.vehicleId,
    // Either may have been removed while the run waited.
    engineId: records.get('engine', assignment.engineId)?.id ?? null,
    loggerId: records.get('logger', source?.loggerId ?? null)?.id ?? null,
    setupId: await ensureSetup(context, assignment, startedAt),
    layoutId: await ensureLayout(context, circuitId, course),
    sourceFile: sourceFileOf(source?.file ?? { name: fileName, date: startedAt }),
    circuitId,
    startedAt,
    durationMs,
    fileName,
    rawKey,
  };
}

/** Saves the run as a session, unless it has a question open, or must be timed at other lines. */
export async function saveSession(
  context: ImportContext,
  jobId: string,
  run: TimedRun,
): Promise<void> {
  const { book, jobs } = context;
  const job = jobs.find(jobId);

  function settledNow(): Settled | null {
    if (!job?.facts || importedSession(book.records(), run.sessionId)) return null;
    const result = settle(book.records(), job, job.facts);
    if (result.kind !== 'settled') return null;
    return wasTimedAt(run, startLinesAt(book.records(), result.circuitId)) ? result : null;
  }

  if (!job || !settledNow()) return;
  const laps = await storeLaps(context, job, run.sessionId, run.laps);

  // A handed-over copy gives way. Its notes wait for this import instead.
  await book.discardLocalCopy(run.sessionId);
  const settled = settledNow();
  if (!settled) return;

  const fields = await sessionFields(context, job, settled, run.course);
  await book.save([{ kind: 'session', record: { ...fields, id: run.sessionId } }, ...laps]);
  await jobs.update(jobId, { stage: 'upload' });
}

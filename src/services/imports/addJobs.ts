import { sessionIdOf } from '../../../domain/ids';
import type { RecordingFile } from '../../telemetry/recording';
import type { LoggerFile } from '../loggers/loggerClient';
import { isAlreadyImported, isJobFor } from './alreadyImported';
import type { ImportContext } from './importContext';
import { isUnsaved, newJob, type Answers, type Assignment } from './importJob';
import { rememberLastUse } from './savedLoggers';

export interface LoggerOrder {
  loggerId: string;
  files: LoggerFile[];
  assignment: Assignment;
  detection: Answers['detection'];
}

export async function addLoggerFiles(context: ImportContext, order: LoggerOrder): Promise<void> {
  const { services, book, jobs } = context;
  const { loggerId, files, assignment, detection } = order;

  for (const file of files) {
    const isUnderWay = jobs.all().some((job) => isUnsaved(job) && isJobFor(job, loggerId, file));
    if (isUnderWay || isAlreadyImported(book.records(), jobs.all(), loggerId, file)) continue;
    const job = newJob(services.crypto.newId(), file.name, file.size, 'download');
    await jobs.add({ ...job, source: { loggerId, file }, assignment, detection });
  }
  await rememberLastUse(context, loggerId, assignment);
}

export async function addFile(
  { teamId, services, files, jobs }: ImportContext,
  { name, bytes }: RecordingFile,
): Promise<string> {
  const sessionId = sessionIdOf(teamId, await services.crypto.sha256(bytes));
  const underWay = jobs.all().find((job) => isUnsaved(job) && job.sessionId === sessionId);
  if (underWay) return underWay.id;

  const job = { ...newJob(services.crypto.newId(), name, bytes.length, 'read'), sessionId };
  await files.store(job.id, bytes);
  await jobs.add(job).catch(async (error: unknown) => {
    await files.remove([job.id]);
    throw error;
  });
  return job.id;
}

import type { Session } from '../../../domain/records/session';
import type { LoggerFile } from '../loggers/loggerClient';
import type { Records } from '../records/records';
import { sourceFileOf, type ImportJob } from './importJob';

/** A handed-over copy doesn't count: it is never sent, so importing its run still does good. */
export function importedSession(records: Records, sessionId: string | null): Session | undefined {
  const session = records.get('session', sessionId);
  return session && !records.isLocalCopy('session', session.id) ? session : undefined;
}

export function isJobFor({ source }: ImportJob, loggerId: string, file: LoggerFile): boolean {
  return (
    source?.loggerId === loggerId &&
    source.file.name === file.name &&
    source.file.date === file.date
  );
}

export function isAlreadyImported(
  records: Records,
  jobs: readonly ImportJob[],
  loggerId: string,
  file: LoggerFile,
): boolean {
  // Removing a logger takes it off its sessions, and it may have been added again since.
  const named = records
    .where('session', 'sourceFile', sourceFileOf(file))
    .filter((session) => session.loggerId === loggerId || session.loggerId === null);
  // Only a job knows that the file had the same bytes as a session from somewhere else.
  const tried = jobs.filter((job) => isJobFor(job, loggerId, file));
  return (
    named.some(({ id }) => importedSession(records, id)) ||
    tried.some(({ sessionId }) => importedSession(records, sessionId))
  );
}

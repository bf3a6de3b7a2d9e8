import { FILE_TOO_LARGE_MESSAGE, MAX_FILE_BYTES } from '../../../domain/files';
import { Failure } from '../../lib/errors';
import type { LoggerClient, LoggerFile } from '../loggers/loggerClient';
import { fileGone } from '../loggers/loggerFailures';
import { writeToPhone } from '../storage/jsonStore';
import { connectLogger, savedLogger } from './connectLogger';
import { stopIfUnwanted, type ImportContext } from './importContext';
import { sourceFileOf, type ImportJob } from './importJob';

export function awaitsDownload(job: ImportJob): boolean {
  return job.stage === 'download' && job.failure === null;
}

/** Spares each of the logger's other files its own wait for the same answer. */
async function failAllFrom(
  { jobs }: ImportContext,
  loggerId: string,
  error: unknown,
): Promise<never> {
  for (const { id, source } of jobs.all().filter(awaitsDownload)) {
    if (source?.loggerId === loggerId) await jobs.fail(id, error);
  }
  throw error;
}

/** Goes on from the bytes that the phone has. */
async function fetchRest(
  context: ImportContext,
  jobId: string,
  client: LoggerClient,
  file: LoggerFile,
): Promise<void> {
  const { services, files, jobs, closed } = context;
  const fromByte = (await files.sizeOf(jobId)) ?? 0;
  if (file.size === 0) await files.store(jobId, new Uint8Array());

  async function onChunk(bytes: Uint8Array, offset: number): Promise<void> {
    await context.withLock(async () => {
      stopIfUnwanted(context, jobId);
      if (offset === 0) await files.store(jobId, bytes);
      else await writeToPhone(closed, () => services.files.append(files.pathOf(jobId), bytes));
    });
    jobs.showProgress(jobId, (offset + bytes.length) / file.size);
  }
  await client.download({ file, fromByte, onChunk });
}

async function download(context: ImportContext, { id, source }: ImportJob): Promise<void> {
  const { services, book, files, jobs } = context;
  if (!source) throw new Error('Only a logger’s file can be downloaded.');
  const logger = savedLogger(book.records(), source.loggerId);
  const client = services.loggers.clientFor(logger);

  // Since the file was picked, the logger may have been cleared and have used its name again.
  const { files: listed } = await connectLogger(book.records(), logger, client).catch(
    (error: unknown) => failAllFrom(context, logger.id, error),
  );
  const file = listed.find((each) => sourceFileOf(each) === sourceFileOf(source.file));
  if (!file) throw fileGone();
  if (file.size > MAX_FILE_BYTES) throw new Failure('invalid', FILE_TOO_LARGE_MESSAGE);
  stopIfUnwanted(context, id);

  // A run that was still being recorded has grown, and its start may have been rewritten.
  if (file.size !== source.file.size) {
    await files.remove([id]);
    await jobs.update(id, { source: { ...source, file }, sizeBytes: file.size });
  }
  await fetchRest(context, id, client, file);
}

/** Brings a logger's file onto the phone. */
export async function downloadJob(context: ImportContext, job: ImportJob): Promise<void> {
  await context.services.wifi.holdDuring(() => download(context, job));
  await context.jobs.update(job.id, { stage: 'read' });
}

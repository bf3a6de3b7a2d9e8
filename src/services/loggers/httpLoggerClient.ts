import { z } from 'zod';
import { loggerSchema } from '../../../domain/records/logger';
import type { Services } from '../services';
import { awaitLogger, SILENCE_LIMIT_MS } from './awaitLogger';
import type { Download, LoggerClient, LoggerFile } from './loggerClient';
import { fileChanged, fileGone, unreachable, unreadableAnswer } from './loggerFailures';

interface HttpLogger {
  address: string;
  fetch: Services['fetch'];
  silenceLimitMs: number;
}

const infoSchema = loggerSchema.pick({ serial: true, firmware: true });

const listSchema = z.array(
  z.object({
    name: z.string().min(1),
    date: z.iso.datetime({ offset: true, local: true }),
    size: z.int().nonnegative(),
  }),
);

// Loggers reuse file names, so a cached answer could be another run. Sizes count unpacked bytes.
const HEADERS = { 'Cache-Control': 'no-cache, no-store', 'Accept-Encoding': 'identity' };

export function httpLoggerClient(
  address: string,
  fetch: Services['fetch'],
  silenceLimitMs = SILENCE_LIMIT_MS,
): LoggerClient {
  const logger = { address, fetch, silenceLimitMs };
  return {
    probe: () => getJson(logger, '/info', infoSchema),
    async listFiles() {
      const files = await getJson(logger, '/files', listSchema);
      return files.map((file) => ({ ...file, position: null }));
    },
    download: (download) => downloadFile(logger, download),
  };
}

/** Sends a GET, and drops its connection if `read` fails part-way. */
async function get<Result>(
  { address, fetch, silenceLimitMs }: HttpLogger,
  request: { path: string; headers?: Record<string, string> },
  read: (response: Response) => Promise<Result>,
): Promise<Result> {
  const connection = new AbortController();
  try {
    const response = fetch(`http://${address}${request.path}`, {
      headers: { ...HEADERS, ...request.headers },
      redirect: 'error',
      signal: connection.signal,
    });
    return await read(await awaitLogger(response, silenceLimitMs));
  } catch (error) {
    connection.abort();
    throw error;
  }
}

async function getJson<Answer>(
  logger: HttpLogger,
  path: string,
  schema: z.ZodType<Answer>,
): Promise<Answer> {
  const text = await get(logger, { path }, async (response) => {
    if (!response.ok) throw unreadableAnswer(`it has status ${response.status}`);
    return awaitLogger(response.text(), logger.silenceLimitMs);
  });
  const answer = schema.safeParse(parseJson(text));
  if (answer.success) return answer.data;
  const field = answer.error.issues[0].path.findLast((key) => typeof key === 'string');
  throw unreadableAnswer(field ? `“${field}” is missing or wrong` : 'it has the wrong form');
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    throw unreadableAnswer('it isn’t JSON');
  }
}

async function downloadFile(logger: HttpLogger, download: Download): Promise<void> {
  const { file, fromByte, onChunk } = download;
  if (fromByte === file.size) return;
  const path = `/files/${encodeURIComponent(file.name)}`;
  const headers = fromByte > 0 ? { Range: `bytes=${fromByte}-` } : undefined;

  await get(logger, { path, headers }, async (response) => {
    let offset = firstByteOf(response, file);
    if (offset !== 0 && offset !== fromByte) throw unreadableAnswer('it has the wrong range');
    if (!response.body) throw unreadableAnswer('it is empty');
    const reader = response.body.getReader();
    for (;;) {
      const { done, value: bytes } = await awaitLogger(reader.read(), logger.silenceLimitMs);
      if (done) break;
      if (offset + bytes.length > file.size) throw fileChanged();
      if (bytes.length > 0) await onChunk(bytes, offset);
      offset += bytes.length;
    }
    if (offset < file.size) throw unreachable();
  });
}

/** Where in the file the answer starts, once its headers show that it is still the listed file. */
function firstByteOf({ status, headers }: Response, file: LoggerFile): number {
  if (status === 404) throw fileGone();
  if (status === 416) throw fileChanged();
  if (status === 200) {
    const length = headers.get('Content-Length');
    if (length !== null && Number(length) !== file.size) throw fileChanged();
    return 0;
  }
  if (status !== 206) throw unreadableAnswer(`it has status ${status}`);
  const range = headers.get('Content-Range')?.match(/^bytes (\d+)-\d+\/(\d+)$/i);
  if (!range) throw unreadableAnswer('“Content-Range” is missing or wrong');
  if (Number(range[2]) !== file.size) throw fileChanged();
  return Number(range[1]);
}

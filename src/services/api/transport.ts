import { API_HEADER } from '../../../domain/apiHeader';
import { Failure } from '../../lib/errors';
import { joinBytes } from '../../lib/joinBytes';
import type { Services } from '../services';
import { failureOf, readReply, type HttpAnswer } from './replies';

const TIMEOUT_MS = 15_000;
// An upload looks still while the system's send buffer drains, which takes long on a weak signal.
const UPLOAD_STALL_MS = 60_000;

export interface Call {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  path: string;
  body?: object;
}

export interface Upload {
  path: string;
  filePath: string;
  onProgress: (fractionSent: number) => void;
}

/** The only way to the server. Whatever goes wrong rejects with a `Failure`. */
export interface Transport {
  call<Reply>(call: Call, token?: string): Promise<Reply>;
  upload(upload: Upload, token: string): Promise<void>;
  download(path: string, token: string): Promise<Uint8Array>;
}

function bearer(token: string | undefined): Record<string, string> {
  return token ? { Authorization: `Bearer ${token}` } : {};
}

function rejectOnAbort(signal: AbortSignal): Promise<never> {
  return new Promise((_, reject) => signal.addEventListener('abort', reject));
}

async function readBytes(response: Response, onChunk: () => void): Promise<Uint8Array> {
  const reader = response.body?.getReader();
  const chunks: Uint8Array[] = [];
  for (let part = await reader?.read(); part?.value; part = await reader?.read()) {
    chunks.push(part.value);
    onChunk();
  }
  const bytes = joinBytes(chunks);
  // On Android, Expo's fetch reports a body that broke off before reading began as complete.
  if (bytes.length < Number(response.headers.get('content-length'))) throw new Failure('offline');
  return bytes;
}

async function answerOf(response: Response): Promise<HttpAnswer> {
  const { status, headers } = response;
  return { status, body: await response.text(), isFromApi: headers.has(API_HEADER) };
}

/** Requests under way are cut when `closed` aborts. */
export function createTransport(
  services: Pick<Services, 'apiUrl' | 'fetch' | 'files'>,
  closed = new AbortController().signal,
): Transport {
  /** Cuts the request once it has shown no sign of life for `limitMs`. */
  async function watched<Result>(
    limitMs: number,
    request: (signal: AbortSignal, onSignOfLife: () => void) => Promise<Result>,
  ): Promise<Result> {
    if (closed.aborted) throw new Failure('signedOut');
    const controller = new AbortController();
    const cut = (): void => controller.abort();
    let timer: ReturnType<typeof setTimeout> | undefined = setTimeout(cut, limitMs);
    closed.addEventListener('abort', cut);
    try {
      const result = request(controller.signal, () => {
        clearTimeout(timer);
        timer &&= setTimeout(cut, limitMs);
      });
      // On Android, Expo's fetch never settles a body that broke off, even once it is aborted.
      return await Promise.race([result, rejectOnAbort(controller.signal)]);
    } catch (cause) {
      if (closed.aborted) throw new Failure('signedOut');
      if (controller.signal.aborted) throw new Failure('timeout');
      throw cause instanceof Failure ? cause : new Failure('offline', undefined, { cause });
    } finally {
      clearTimeout(timer);
      timer = undefined;
      closed.removeEventListener('abort', cut);
    }
  }

  return {
    call: ({ method, path, body }, token) =>
      watched(TIMEOUT_MS, async (signal) => {
        const response = await services.fetch(services.apiUrl + path, {
          method,
          signal,
          headers: { ...bearer(token), ...(body && { 'Content-Type': 'application/json' }) },
          body: body && JSON.stringify(body),
        });
        return readReply(await answerOf(response));
      }),

    upload: ({ path, filePath, onProgress }, token) =>
      watched(UPLOAD_STALL_MS, async (signal, onSignOfLife) => {
        const { status, headers, body } = await services.files.upload(filePath, {
          url: services.apiUrl + path,
          headers: bearer(token),
          signal,
          onProgress: (sentBytes, totalBytes) => {
            onSignOfLife();
            if (totalBytes > 0) onProgress(sentBytes / totalBytes);
          },
        });
        const isFromApi = Object.keys(headers).some((name) => name.toLowerCase() === API_HEADER);
        readReply({ status, body, isFromApi });
      }),

    download: (path, token) =>
      watched(TIMEOUT_MS, async (signal, onSignOfLife) => {
        const headers = bearer(token);
        const response = await services.fetch(services.apiUrl + path, { signal, headers });
        if (!response.ok || !response.headers.has(API_HEADER))
          throw failureOf(await answerOf(response));
        return readBytes(response, onSignOfLife);
      }),
  };
}

import type { FastifyRequest } from 'fastify';
import { FILE_TOO_LARGE_MESSAGE, MAX_FILE_BYTES } from '../../../domain/files';
import { Refusal } from '../http/refusal';

// Far more than the boundaries and part headers around a file.
const MAX_FORM_OVERHEAD_BYTES = 64 * 1024;

function tooLarge(): Refusal {
  return new Refusal(413, FILE_TOO_LARGE_MESSAGE, 'file');
}

function noWholeFile(): Refusal {
  return new Refusal(400, 'Send one whole file as the multipart field “file”.', 'file');
}

/** The request's file as it arrives. It throws a refusal where it would end short. */
export async function* uploadedBytes(request: FastifyRequest): AsyncGenerator<Uint8Array> {
  const announcedBytes = Number(request.headers['content-length']);
  if (announcedBytes > MAX_FILE_BYTES + MAX_FORM_OVERHEAD_BYTES) throw tooLarge();
  // The parser would wait for ever on a connection that dropped before it began.
  if (request.raw.destroyed) throw noWholeFile();

  try {
    const part = await request.file({
      limits: { fileSize: MAX_FILE_BYTES, parts: 10, fieldSize: 1024 },
      throwFileSizeLimit: false,
    });
    if (part?.fieldname !== 'file') throw noWholeFile();
    yield* part.file;
    if (part.file.truncated) throw tooLarge();
  } catch (error) {
    throw error instanceof Refusal ? error : noWholeFile();
  }
}

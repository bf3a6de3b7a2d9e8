import { z } from 'zod';
import { FILE_TOO_LARGE_MESSAGE } from '../../../domain/files';
import type { RefusalBody } from '../../../domain/refusal';
import { Failure } from '../../lib/errors';

const refusalSchema: z.ZodType<RefusalBody> = z.object({
  message: z.string(),
  field: z.string().optional(),
});

function parseJson(body: string): unknown {
  try {
    return JSON.parse(body);
  } catch {
    return undefined;
  }
}

/**
 * Only our own server can refuse. A hotspot's sign-in page answers too, with any status, and
 * that must neither roll an edit back nor sign anyone out.
 */
export function failureOf(status: number, body: string): Failure {
  if (status >= 500) return new Failure('server', undefined, { status });
  if (status === 408) return new Failure('timeout', undefined, { status });

  const refusal = refusalSchema.safeParse(parseJson(body)).data;
  const details = { status, field: refusal?.field };
  if (status === 429) return new Failure('server', refusal?.message, details);
  if (refusal) return new Failure('refused', refusal.message, details);
  if (status === 413) return new Failure('refused', FILE_TOO_LARGE_MESSAGE, details);
  return new Failure('offline');
}

export function readReply<Reply>(status: number, body: string): Reply {
  if (status >= 300) throw failureOf(status, body);
  const reply = parseJson(body);
  if (reply === undefined && status !== 204) throw new Failure('offline');
  return reply as Reply;
}

import type { RefusalBody } from '../../../domain/refusal';
import { Failure } from '../../lib/errors';

export interface HttpAnswer {
  status: number;
  body: string;
  /** Whether it has the API's header. */
  isFromApi: boolean;
}

export function failureOf({ status, body, isFromApi }: HttpAnswer): Failure {
  // The app sends nothing too large, so a 413 from a proxy is for whoever runs it to put right.
  if (status >= 500 || (status === 413 && !isFromApi))
    return new Failure('server', undefined, { status });
  if (!isFromApi) return new Failure('offline');

  const { message, field }: RefusalBody = JSON.parse(body);
  return new Failure(status === 429 ? 'server' : 'refused', message, { status, field });
}

export function readReply<Reply>(answer: HttpAnswer): Reply {
  if (answer.status >= 300 || !answer.isFromApi) throw failureOf(answer);
  return answer.status === 204 ? (undefined as Reply) : JSON.parse(answer.body);
}

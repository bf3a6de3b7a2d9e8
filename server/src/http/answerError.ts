import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { ZodError } from 'zod';
import type { RefusalBody } from '../../../domain/refusal';
import { Refusal } from './refusal';

function refusalOfInput({ issues: [{ path, message }] }: ZodError): Refusal {
  const field = path.findLast((step) => typeof step === 'string');
  return new Refusal(400, message, field ?? 'body');
}

function asRefusal(error: FastifyError): Refusal | null {
  if (error instanceof Refusal) return error;
  if (error instanceof ZodError) return refusalOfInput(error);

  const { statusCode = 500, code = '' } = error;
  if (statusCode >= 500) return null;
  const isAboutBody = code.startsWith('FST_ERR_CTP_');
  return new Refusal(statusCode, error.message, isAboutBody ? 'body' : undefined);
}

export function answerError(
  error: FastifyError,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const refusal = asRefusal(error);
  if (!refusal) request.log.error({ err: error }, 'A request failed');

  const body: RefusalBody = {
    message: refusal?.message ?? 'The server had a problem. Try again in a moment.',
    field: refusal?.field,
  };
  reply.status(refusal?.status ?? 500).send(body);
}

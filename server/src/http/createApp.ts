import Fastify, { LogController, type FastifyInstance } from 'fastify';
import { rootCauseOf } from '../rootCause';
import { answerError } from './answerError';
import { Refusal } from './refusal';

// Room for any form. The routes for edits and files set their own limits.
const MAX_BODY_BYTES = 16 * 1024;
// Frees what a phone leaves open when it loses its signal in the middle of a request.
const SILENT_CONNECTION_MS = 120_000;

interface AppOptions {
  /** The proxies whose X-Forwarded-For is believed. */
  trustedProxies?: string;
  logLevel?: string;
}

function loggedError(error: Error): { type: string; message: string; stack: string } {
  const { name, message, stack = '' } = rootCauseOf(error);
  return { type: name, message, stack };
}

/** Fastify with the server's limits, log and error answers, and no routes yet. */
export function createApp({ trustedProxies, logLevel }: AppOptions = {}): FastifyInstance {
  const app = Fastify({
    logger: logLevel ? { level: logLevel, serializers: { err: loggedError } } : false,
    // Fastify would write two lines a request. The hook below writes one.
    logController: new LogController({ disableRequestLogging: true }),
    trustProxy: trustedProxies,
    bodyLimit: MAX_BODY_BYTES,
    connectionTimeout: SILENT_CONNECTION_MS,
    frameworkErrors: answerError,
  });
  app.setErrorHandler(answerError);
  app.setNotFoundHandler(() => {
    throw new Refusal(404, 'The server has nothing at this address.');
  });
  app.addHook('onRequest', async (_request, reply) => {
    reply.headers({ 'cache-control': 'no-store', 'x-content-type-options': 'nosniff' });
  });
  app.addHook('onResponse', async ({ log, method, url, ip }, { statusCode, elapsedTime }) => {
    log.info({ method, url, address: ip, status: statusCode, durationMs: Math.round(elapsedTime) });
  });
  return app;
}

import type { FastifyInstance } from 'fastify';
import { z } from 'zod';
import type { Dependencies } from '../../server/src/dependencies';
import { buildMemoryApi, type MemoryApi } from './buildMemoryApi';

const methodSchema = z.enum(['GET', 'POST', 'PUT', 'PATCH', 'DELETE']);

async function inject(app: FastifyInstance, request: Request): Promise<Response> {
  const { pathname, search } = new URL(request.url);
  const { statusCode, headers, rawPayload } = await app.inject({
    method: methodSchema.parse(request.method),
    url: pathname + search,
    headers: Object.fromEntries(request.headers),
    payload: Buffer.from(await request.arrayBuffer()),
  });
  return new Response(statusCode === 204 ? null : new Uint8Array(rawPayload), {
    status: statusCode,
    headers: Object.entries(headers).map(([name, value]): [string, string] => [name, `${value}`]),
  });
}

/** The in-memory API with no socket: only the returned `fetch` reaches it. */
export async function createInjectedApi(
  replacements?: Partial<Dependencies>,
): Promise<MemoryApi & { fetch: typeof fetch }> {
  const { app, sentMail } = buildMemoryApi(replacements);
  await app.ready();
  return {
    url: 'http://api.invalid',
    fetch: (input, init) => inject(app, new Request(input, init)),
    sentMail,
    close: () => app.close(),
  };
}

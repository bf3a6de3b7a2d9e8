import type { FastifyInstance } from 'fastify';
import { z } from 'zod';
import type { Dependencies } from '../dependencies';
import { teamParamsSchema } from '../teams/access';
import { MAX_EDIT_BYTES, parseEdit } from './editSchema';
import { readChanges } from './readChanges';
import { submitEdit } from './submitEdit';

const changesQuerySchema = z.object({ after: z.coerce.number().int().min(0).default(0) });

export async function recordRoutes(
  app: FastifyInstance,
  dependencies: Dependencies,
): Promise<void> {
  const { database } = dependencies;

  app.post('/teams/:teamId/edits', { bodyLimit: MAX_EDIT_BYTES }, ({ caller, params, body }) => {
    const { teamId } = teamParamsSchema.parse(params);
    return submitEdit(dependencies, { type: 'team', id: teamId }, caller, parseEdit(body));
  });

  app.get('/teams/:teamId/changes', ({ caller, params, query }) => {
    const { teamId } = teamParamsSchema.parse(params);
    const { after } = changesQuerySchema.parse(query);
    return readChanges(database, { type: 'team', id: teamId }, caller.id, after);
  });

  app.post('/account/edits', { bodyLimit: MAX_EDIT_BYTES }, ({ caller, body }) =>
    submitEdit(dependencies, { type: 'user', id: caller.id }, caller, parseEdit(body)),
  );

  app.get('/account/changes', ({ caller, query }) => {
    const { after } = changesQuerySchema.parse(query);
    return readChanges(database, { type: 'user', id: caller.id }, caller.id, after);
  });
}

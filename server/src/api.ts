import type { FastifyInstance } from 'fastify';
import { API_HEADER } from '../../domain/apiHeader';
import { accountRoutes, signInRoutes } from './accounts/accountRoutes';
import { requireSignIn } from './accounts/requireSignIn';
import type { Dependencies } from './dependencies';
import { fileRoutes } from './files/fileRoutes';
import { recordRoutes } from './records/recordRoutes';
import { inviteRoutes, memberRoutes, teamRoutes } from './teams/teamRoutes';

/** Every route, as a Fastify plugin. */
export async function api(app: FastifyInstance, dependencies: Dependencies): Promise<void> {
  app.addHook('onRequest', async (_request, reply) => {
    reply.header(API_HEADER, '1');
  });

  app.get('/health', () => dependencies.database.snapshot(async () => ({ status: 'ok' })));
  app.register(signInRoutes, dependencies);

  app.register(async (signedIn) => {
    requireSignIn(signedIn, dependencies);
    signedIn.register(accountRoutes, dependencies);
    signedIn.register(teamRoutes, dependencies);
    signedIn.register(inviteRoutes, dependencies);
    signedIn.register(memberRoutes, dependencies);
    signedIn.register(recordRoutes, dependencies);
    signedIn.register(fileRoutes, dependencies);
  });
}

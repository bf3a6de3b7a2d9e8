import type { FastifyInstance } from 'fastify';
import type { User } from '../../../domain/accounts';
import type { Dependencies } from '../dependencies';
import { signedOut } from './signIns';
import { accessTokenReader } from './tokens';

export interface Caller extends User {
  signInId: string;
  /** The network address that the request came from. */
  address: string;
}

declare module 'fastify' {
  interface FastifyRequest {
    caller: Caller;
  }
}

/** Sets `request.caller` on the routes of `app`, or answers 401 before any body is read. */
export function requireSignIn(app: FastifyInstance, dependencies: Dependencies): void {
  const readAccessToken = accessTokenReader(dependencies);
  app.decorateRequest('caller');
  app.addHook('onRequest', async (request) => {
    const token = request.headers.authorization?.match(/^Bearer (.+)$/i)?.[1];
    const signInId = token && readAccessToken(token);
    if (!signInId) throw signedOut();

    // Looked up each time, so that ending a sign-in ends its access tokens at once.
    const user = await dependencies.database.signIns.userOf(signInId);
    if (!user) throw signedOut();
    request.caller = { ...user, signInId, address: request.ip };
  });
}

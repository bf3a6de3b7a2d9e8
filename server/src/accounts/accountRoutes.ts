import type { FastifyInstance } from 'fastify';
import {
  passwordChangeSchema,
  refreshSchema,
  resetConfirmationSchema,
  resetRequestSchema,
  signInSchema,
  signUpSchema,
} from '../../../domain/accounts';
import type { Dependencies } from '../dependencies';
import { changePassword, deleteAccount, signUp } from './accounts';
import { confirmReset, issueResetCode } from './passwordReset';
import { refreshSignIn, signIn, signOut } from './signIns';

/** The routes that need no access token. */
export async function signInRoutes(
  app: FastifyInstance,
  dependencies: Dependencies,
): Promise<void> {
  app.post('/auth/signup', ({ body, ip }) => signUp(dependencies, signUpSchema.parse(body), ip));

  app.post('/auth/login', ({ body, ip }) => signIn(dependencies, signInSchema.parse(body), ip));

  app.post('/auth/refresh', ({ body }) =>
    refreshSignIn(dependencies, refreshSchema.parse(body).refreshToken),
  );

  app.post('/auth/logout', async ({ body }, reply) => {
    await signOut(dependencies, refreshSchema.parse(body).refreshToken);
    return reply.status(204).send();
  });

  app.post('/auth/reset', async ({ body, ip, log }, reply) => {
    const mail = await issueResetCode(dependencies, resetRequestSchema.parse(body).email, ip);
    // Not awaited: a slow or failed delivery would tell the asker that the address is known.
    if (mail) dependencies.mailer.send(mail).catch((err) => log.error({ err }, 'A mail failed'));
    return reply.status(204).send();
  });

  app.post('/auth/reset/confirm', ({ body, ip }) =>
    confirmReset(dependencies, resetConfirmationSchema.parse(body), ip),
  );
}

export async function accountRoutes(
  app: FastifyInstance,
  dependencies: Dependencies,
): Promise<void> {
  app.post('/auth/password', async ({ caller, body }, reply) => {
    await changePassword(dependencies, caller, passwordChangeSchema.parse(body));
    return reply.status(204).send();
  });

  app.delete('/account', async ({ caller }, reply) => {
    await deleteAccount(dependencies, caller.id);
    return reply.status(204).send();
  });
}

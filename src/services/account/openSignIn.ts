import type { Credentials } from '../../../domain/accounts';
import { refresh } from '../api/accountCalls';
import { createApiClient } from '../api/client';
import { createTransport } from '../api/transport';
import type { Services } from '../services';
import { writeToPhone } from '../storage/jsonStore';
import { storeTokens } from './storedSignIn';
import { openWorkspace, type Workspace } from './workspace';

/** A workspace with the tokens that it talks to the server with. */
export interface OpenSignIn {
  workspace: Workspace;
  refreshToken(): string;
  /** Cuts its requests, stops its timers, and lets it write nothing more. */
  close(): void;
}

interface SignInOptions {
  services: Services;
  credentials: Credentials;
  nowMs: () => number;
  onEnded: (signIn: OpenSignIn) => void;
}

export async function openSignIn(options: SignInOptions): Promise<OpenSignIn> {
  const { services, nowMs, onEnded } = options;
  let { credentials } = options;
  const lifetime = new AbortController();
  const closed = lifetime.signal;
  const transport = createTransport(services, closed);

  const api = createApiClient(transport, {
    credentials,
    onEnded: () => onEnded(signIn),
    async renew(refreshToken) {
      const renewed = await refresh(transport, refreshToken);
      await writeToPhone(closed, () => storeTokens(services, renewed));
      credentials = renewed;
      return renewed;
    },
  });

  const signIn: OpenSignIn = {
    workspace: await openWorkspace({ services, user: credentials.user, api, closed, nowMs }),
    refreshToken: () => credentials.refreshToken,
    close: () => lifetime.abort(),
  };
  return signIn;
}

import { createStore, type StoreApi } from 'zustand/vanilla';
import type {
  Credentials,
  ResetConfirmation,
  ResetRequest,
  SignIn,
  SignUp,
} from '../../../domain/accounts';
import { createLock } from '../../lib/concurrency';
import * as calls from '../api/accountCalls';
import { createTransport } from '../api/transport';
import type { Services } from '../services';
import { openSignIn, type OpenSignIn } from './openSignIn';
import { forgetSignIn, readSignIn, storeSignIn } from './storedSignIn';
import type { Workspace } from './workspace';

/** `ended` is signed out by the server, not by the user. */
export type AccountStatus = 'restoring' | 'signedOut' | 'ended' | 'signedIn';

interface AccountState {
  status: AccountStatus;
  workspace: Workspace | null;
}

/** The root of the data layer: who is signed in on this phone, and their workspace. */
export interface Account {
  state: StoreApi<AccountState>;
  /** Picks up the last sign-in. Needs no network. */
  restore(): Promise<Workspace | null>;
  signUp(form: SignUp): Promise<Workspace>;
  signIn(form: SignIn): Promise<Workspace>;
  requestReset(form: ResetRequest): Promise<void>;
  confirmReset(form: ResetConfirmation): Promise<Workspace>;
  /** Removes the user's records and files from the phone, unsent edits included. */
  signOut(): Promise<void>;
  deleteAccount(): Promise<void>;
  /** Stops all work, as when the app ends. Everything stays stored for the next `restore`. */
  close(): Promise<void>;
}

export function createAccount(services: Services, nowMs = (): number => Date.now()): Account {
  const state = createStore<AccountState>(() => ({ status: 'restoring', workspace: null }));
  const transport = createTransport(services);
  const withLock = createLock();
  const report = (error: unknown): void => services.crashReporter.report(error);
  let current: OpenSignIn | null = null;

  function enter(signIn: OpenSignIn): Workspace {
    current?.close();
    current = signIn;
    services.crashReporter.setUserId(signIn.workspace.user.id);
    state.setState({ status: 'signedIn', workspace: signIn.workspace });
    return signIn.workspace;
  }

  function leave(status: AccountStatus): void {
    current?.close();
    current = null;
    services.crashReporter.setUserId(null);
    state.setState({ status, workspace: null });
  }

  /** The server ended the sign-in. The queue stays, for when the same user signs in again. */
  function expire(signIn: OpenSignIn): void {
    if (signIn !== current) return;
    leave('ended');
    withLock(() => forgetSignIn(services)).catch(report);
  }

  function begin(credentials: Credentials): Promise<Workspace> {
    return withLock(async () => {
      await storeSignIn(services, credentials);
      const signIn = await openSignIn({ services, credentials, nowMs, onEnded: expire });
      // So that the team picker opens filled. If this fails, the first sync tries again.
      await signIn.workspace.teams.refresh().catch(() => undefined);
      return enter(signIn);
    });
  }

  async function restore(): Promise<Workspace | null> {
    try {
      const credentials = await readSignIn(services);
      if (credentials)
        return enter(await openSignIn({ services, credentials, nowMs, onEnded: expire }));
    } catch (error) {
      report(error);
    }
    leave('signedOut');
    return null;
  }

  async function signOut(): Promise<void> {
    if (!current) return;
    const { workspace, refreshToken, close } = current;
    close();
    // Signing out works offline too, and then the server's token just expires.
    calls.signOut(transport, refreshToken()).catch(() => undefined);
    try {
      await workspace.erase();
    } finally {
      await forgetSignIn(services).finally(() => leave('signedOut'));
    }
  }

  return {
    state,
    restore: () => withLock(restore),
    signUp: async (form) => begin(await calls.signUp(transport, form)),
    signIn: async (form) => begin(await calls.signIn(transport, form)),
    requestReset: (form) => calls.requestReset(transport, form),
    confirmReset: async (form) => begin(await calls.confirmReset(transport, form)),
    signOut: () => withLock(signOut),
    async deleteAccount() {
      if (current) await calls.deleteAccount(current.workspace.api);
      await withLock(signOut);
    },
    close() {
      current?.close();
      return withLock(async () => leave('restoring'));
    },
  };
}

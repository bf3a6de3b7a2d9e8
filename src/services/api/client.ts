import type { Credentials } from '../../../domain/accounts';
import { Failure, isFailure } from '../../lib/errors';
import type { Call, Transport, Upload } from './transport';

/** The transport, signed in. */
export interface ApiClient {
  call<Reply>(call: Call): Promise<Reply>;
  upload(upload: Upload): Promise<void>;
  download(path: string): Promise<Uint8Array>;
}

interface HeldSignIn {
  credentials: Credentials;
  renew(refreshToken: string): Promise<Credentials>;
  /** The server no longer knows this sign-in. */
  onEnded(): void;
}

function isUnauthorized(error: unknown): boolean {
  return isFailure(error, 'refused') && error.status === 401;
}

export function createApiClient(transport: Transport, signIn: HeldSignIn): ApiClient {
  let { credentials } = signIn;
  let renewal: Promise<void> | null = null;

  async function renew(): Promise<void> {
    try {
      credentials = await signIn.renew(credentials.refreshToken);
    } finally {
      renewal = null;
    }
  }

  async function withToken<Result>(send: (token: string) => Promise<Result>): Promise<Result> {
    const used = credentials;
    try {
      return await send(used.token);
    } catch (error) {
      if (!isUnauthorized(error)) throw error;
    }

    try {
      // A slow call can come back after another has already renewed the token.
      if (credentials === used) renewal ??= renew();
      await renewal;
      return await send(credentials.token);
    } catch (error) {
      if (!isUnauthorized(error)) throw error;
      signIn.onEnded();
      throw new Failure('signedOut');
    }
  }

  return {
    call: (call) => withToken((token) => transport.call(call, token)),
    upload: (upload) => withToken((token) => transport.upload(upload, token)),
    download: (path) => withToken((token) => transport.download(path, token)),
  };
}

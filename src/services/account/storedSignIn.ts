import type { Credentials, User } from '../../../domain/accounts';
import type { Services } from '../services';
import { JsonStore } from '../storage/jsonStore';

const TOKENS_KEY = 'kerbline.v1.tokens';

type Stores = Pick<Services, 'storage' | 'secrets'>;

interface Tokens {
  userId: string;
  token: string;
  refreshToken: string;
}

export async function storeTokens({ secrets }: Stores, credentials: Credentials): Promise<void> {
  const { user, token, refreshToken } = credentials;
  const tokens: Tokens = { userId: user.id, token, refreshToken };
  await secrets.write(TOKENS_KEY, JSON.stringify(tokens));
}

export async function storeSignIn(stores: Stores, credentials: Credentials): Promise<void> {
  await storeTokens(stores, credentials);
  await new JsonStore(stores.storage).write({ user: credentials.user });
}

export async function forgetSignIn({ storage, secrets }: Stores): Promise<void> {
  await secrets.remove(TOKENS_KEY);
  await new JsonStore(storage).remove(['user']);
}

export async function readSignIn(stores: Stores): Promise<Credentials | null> {
  const json = await stores.secrets.read(TOKENS_KEY);
  if (json === null) return null;

  const { userId, token, refreshToken }: Tokens = JSON.parse(json);
  const user = await new JsonStore(stores.storage).read<User>('user');
  if (user?.id === userId) return { user, token, refreshToken };

  // iOS keeps secrets when the app is uninstalled. They must not sign in whoever installs it next.
  await forgetSignIn(stores);
  return null;
}

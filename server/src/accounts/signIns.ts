import { randomUUID } from 'node:crypto';
import type { Credentials, SignIn, User } from '../../../domain/accounts';
import { guessAllowances } from '../attempts/allowances';
import { limitGuess } from '../attempts/limitAttempts';
import type { Dependencies, Stores } from '../dependencies';
import { Refusal } from '../http/refusal';
import type { Account } from './accountStores';
import { firstRefreshToken, hashRefreshToken, refreshTokenAfter, signAccessToken } from './tokens';

export function signedOut(): Refusal {
  return new Refusal(401, 'Your sign-in has ended. Sign in again.');
}

export async function startSignIn(
  dependencies: Dependencies,
  { signIns }: Stores,
  { id, email, displayName }: User,
): Promise<Credentials> {
  const signInId = randomUUID();
  const refreshToken = firstRefreshToken();
  const tokenHash = hashRefreshToken(refreshToken);
  await signIns.add({ id: signInId, userId: id, tokenHash, previousTokenHash: null });

  const token = signAccessToken(dependencies, signInId);
  return { token, refreshToken, user: { id, email, displayName } };
}

/** The account, if the password is right. An unknown address takes as long as a wrong password. */
export async function checkPassword(
  { database, passwords }: Dependencies,
  { email, password }: SignIn,
): Promise<Account | undefined> {
  const account = await database.accounts.findByEmail(email);
  if (!account) {
    await passwords.hash(password);
    return undefined;
  }
  return (await passwords.verify(account.passwordHash, password)) ? account : undefined;
}

/** Checking a password is slow, and one that was replaced meanwhile must open nothing. */
export async function lockCheckedAccount({ accounts }: Stores, checked: Account): Promise<void> {
  const current = await accounts.lock(checked.id);
  if (current?.passwordHash !== checked.passwordHash) throw signedOut();
}

export async function signIn(
  dependencies: Dependencies,
  form: SignIn,
  address: string,
): Promise<Credentials> {
  const allowances = guessAllowances('password', form.email, address);
  const account = await limitGuess(dependencies, allowances, () =>
    checkPassword(dependencies, form),
  );
  if (!account) throw new Refusal(401, 'The e-mail address or the password is wrong.');

  return dependencies.database.transaction(async (stores) => {
    await lockCheckedAccount(stores, account);
    return startSignIn(dependencies, stores, account);
  });
}

/** The used token stays valid until its successor is used, so a lost reply signs nobody out. */
export async function refreshSignIn(
  dependencies: Dependencies,
  usedToken: string,
): Promise<Credentials> {
  const { signIns } = dependencies.database;
  const refreshToken = refreshTokenAfter(dependencies, usedToken);
  const signInId = await signIns.rotate(
    hashRefreshToken(usedToken),
    hashRefreshToken(refreshToken),
  );
  const user = signInId && (await signIns.userOf(signInId));
  if (!user) throw signedOut();

  return { token: signAccessToken(dependencies, signInId), refreshToken, user };
}

export function signOut({ database }: Dependencies, refreshToken: string): Promise<void> {
  return database.signIns.removeByTokenHash(hashRefreshToken(refreshToken));
}

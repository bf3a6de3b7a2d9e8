import { randomUUID } from 'node:crypto';
import type { Credentials, PasswordChange, SignUp } from '../../../domain/accounts';
import { guessAllowances, signUpAllowances } from '../attempts/allowances';
import { countAttempt, limitGuess } from '../attempts/limitAttempts';
import type { Dependencies, Stores } from '../dependencies';
import { Refusal } from '../http/refusal';
import type { Caller } from './requireSignIn';
import { checkPassword, lockCheckedAccount, startSignIn } from './signIns';

export async function signUp(
  dependencies: Dependencies,
  { email, password, displayName }: SignUp,
  address: string,
): Promise<Credentials> {
  const { database, passwords, now } = dependencies;
  await countAttempt(dependencies, signUpAllowances(address));
  const passwordHash = await passwords.hash(password);
  const account = { id: randomUUID(), email, displayName, passwordHash, createdAt: now() };

  return database.transaction(async (stores) => {
    const isNew = await stores.accounts.add(account);
    if (!isNew) throw new Refusal(409, 'This e-mail address already has an account.', 'email');
    return startSignIn(dependencies, stores, account);
  });
}

/** Sets the password and closes every other way in: reset codes and the other sign-ins. */
export async function replacePassword(
  stores: Stores,
  userId: string,
  passwordHash: string,
  keptSignInId?: string,
): Promise<void> {
  await stores.accounts.setPasswordHash(userId, passwordHash);
  await stores.resetCodes.remove(userId);
  await stores.signIns.removeAllOf(userId, keptSignInId);
}

export async function changePassword(
  dependencies: Dependencies,
  caller: Caller,
  { currentPassword, newPassword }: PasswordChange,
): Promise<void> {
  const allowances = guessAllowances('password', caller.id, caller.address);
  const account = await limitGuess(dependencies, allowances, () =>
    checkPassword(dependencies, { email: caller.email, password: currentPassword }),
  );
  if (!account) throw new Refusal(403, 'That is not your current password.', 'currentPassword');

  const passwordHash = await dependencies.passwords.hash(newPassword);
  await dependencies.database.transaction(async (stores) => {
    await lockCheckedAccount(stores, account);
    await replacePassword(stores, account.id, passwordHash, caller.signInId);
  });
}

export function deleteAccount({ database }: Dependencies, userId: string): Promise<void> {
  return database.transaction(async ({ accounts, teams }) => {
    await accounts.lock(userId);
    for (const { id, name } of await teams.listOf(userId)) {
      if ((await teams.roleOf(id, userId)) !== 'owner') continue;
      throw new Refusal(409, `You own ${name}. Transfer its ownership or delete the team first.`);
    }
    await accounts.remove(userId);
  });
}

import { createHash } from 'node:crypto';
import type {
  AccountStore,
  ResetCodeStore,
  SignInStore,
  StoredSignIn,
} from '../server/src/accounts/accountStores';
import type { PasswordHasher } from '../server/src/accounts/passwordHasher';
import type { MemoryTables } from './server/memoryTables';

const sha256 = (text: string) => createHash('sha256').update(text).digest('hex');

/** Argon2 is slow on purpose, and tests sign up many users. */
export const cheapHasher: PasswordHasher = {
  hash: async (password) => sha256(password),
  verify: async (passwordHash, password) => passwordHash === sha256(password),
};

export function memoryAccounts(tables: MemoryTables): AccountStore {
  const { accounts } = tables;
  const withEmail = (email: string) => accounts.list().find((account) => account.email === email);

  return {
    async add(account) {
      if (withEmail(account.email)) return false;
      accounts.set(account.id, account);
      return true;
    },
    findByEmail: async (email) => withEmail(email),
    lock: async (userId) => accounts.get(userId),
    async setPasswordHash(userId, passwordHash) {
      const account = accounts.get(userId);
      if (account) accounts.set(userId, { ...account, passwordHash });
    },
    remove: async (userId) => tables.removeOwner(userId),
  };
}

export function memorySignIns({ accounts, signIns }: MemoryTables): SignInStore {
  const accepts = (hash: string) => (signIn: StoredSignIn) =>
    signIn.tokenHash === hash || signIn.previousTokenHash === hash;

  return {
    add: async (signIn) => signIns.set(signIn.id, signIn),
    async userOf(signInId) {
      const signIn = signIns.get(signInId);
      const account = signIn && accounts.get(signIn.userId);
      return account && { id: account.id, email: account.email, displayName: account.displayName };
    },
    async rotate(usedHash, nextHash) {
      const signIn = signIns.list().find(accepts(usedHash));
      if (!signIn) return undefined;
      signIns.set(signIn.id, { ...signIn, tokenHash: nextHash, previousTokenHash: usedHash });
      return signIn.id;
    },
    async removeByTokenHash(tokenHash) {
      signIns.removeWhere(accepts(tokenHash));
    },
    async removeAllOf(userId, exceptSignInId) {
      signIns.removeWhere((signIn) => signIn.userId === userId && signIn.id !== exceptSignInId);
    },
  };
}

export function memoryResetCodes({ resetCodes }: MemoryTables): ResetCodeStore {
  return {
    get: async (userId) => resetCodes.get(userId),
    put: async (code) => resetCodes.set(code.userId, code),
    remove: async (userId) => resetCodes.remove(userId),
  };
}

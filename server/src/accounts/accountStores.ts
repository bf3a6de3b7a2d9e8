import type { User } from '../../../domain/accounts';

export interface Account extends User {
  passwordHash: string;
  createdAt: Date;
}

export interface AccountStore {
  /** False if the e-mail address is taken. */
  add(account: Account): Promise<boolean>;
  findByEmail(email: string): Promise<Account | undefined>;
  /** Reads the account and keeps others from changing it until the transaction ends. */
  lock(userId: string): Promise<Account | undefined>;
  setPasswordHash(userId: string, passwordHash: string): Promise<void>;
  /** Its sign-ins, memberships and personal records go with it. */
  remove(userId: string): Promise<void>;
}

/** One phone's sign-in. It keeps its id while its tokens change. */
export interface StoredSignIn {
  id: string;
  userId: string;
  tokenHash: string;
  previousTokenHash: string | null;
}

export interface SignInStore {
  add(signIn: StoredSignIn): Promise<void>;
  userOf(signInId: string): Promise<User | undefined>;
  /**
   * Finds the sign-in whose current or previous hash is `usedHash`, makes that the previous one and
   * `nextHash` the current one, and returns its id.
   */
  rotate(usedHash: string, nextHash: string): Promise<string | undefined>;
  removeByTokenHash(tokenHash: string): Promise<void>;
  removeAllOf(userId: string, exceptSignInId?: string): Promise<void>;
}

export interface ResetCode {
  userId: string;
  codeHash: string;
  expiresAt: Date;
  tries: number;
}

/** A user has at most one code. */
export interface ResetCodeStore {
  get(userId: string): Promise<ResetCode | undefined>;
  put(code: ResetCode): Promise<void>;
  remove(userId: string): Promise<void>;
}

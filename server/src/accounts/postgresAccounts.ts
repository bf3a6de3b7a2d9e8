import { and, eq, ne, or, sql, type SQL } from 'drizzle-orm';
import type { NodePgDatabase } from 'drizzle-orm/node-postgres';
import type { AccountStore, ResetCodeStore, SignInStore } from './accountStores';
import { resetCodes, signIns, users } from '../database/tables/accounts';

export function postgresAccounts(db: NodePgDatabase): AccountStore {
  return {
    async add(account) {
      const { rowCount } = await db.insert(users).values(account).onConflictDoNothing();
      return rowCount === 1;
    },
    async findByEmail(email) {
      return (await db.select().from(users).where(eq(users.email, email))).at(0);
    },
    async lock(userId) {
      return (await db.select().from(users).where(eq(users.id, userId)).for('no key update')).at(0);
    },
    async setPasswordHash(userId, passwordHash) {
      await db.update(users).set({ passwordHash }).where(eq(users.id, userId));
    },
    async remove(userId) {
      await db.delete(users).where(eq(users.id, userId));
    },
  };
}

function acceptsToken(hash: string): SQL | undefined {
  return or(eq(signIns.tokenHash, hash), eq(signIns.previousTokenHash, hash));
}

export function postgresSignIns(db: NodePgDatabase): SignInStore {
  const selectUser = db
    .select({ id: users.id, email: users.email, displayName: users.displayName })
    .from(signIns)
    .innerJoin(users, eq(users.id, signIns.userId))
    .where(eq(signIns.id, sql.placeholder('signInId')))
    .prepare('select_signed_in_user');

  return {
    async add(signIn) {
      await db.insert(signIns).values(signIn);
    },
    userOf: async (signInId) => (await selectUser.execute({ signInId })).at(0),
    async rotate(usedHash, nextHash) {
      const rotated = await db
        .update(signIns)
        .set({ tokenHash: nextHash, previousTokenHash: usedHash })
        .where(acceptsToken(usedHash))
        .returning({ id: signIns.id });
      return rotated.at(0)?.id;
    },
    async removeByTokenHash(tokenHash) {
      await db.delete(signIns).where(acceptsToken(tokenHash));
    },
    async removeAllOf(userId, exceptSignInId) {
      const isNotKept = exceptSignInId ? ne(signIns.id, exceptSignInId) : undefined;
      await db.delete(signIns).where(and(eq(signIns.userId, userId), isNotKept));
    },
  };
}

export function postgresResetCodes(db: NodePgDatabase): ResetCodeStore {
  return {
    async get(userId) {
      return (await db.select().from(resetCodes).where(eq(resetCodes.userId, userId))).at(0);
    },
    async put(code) {
      await db
        .insert(resetCodes)
        .values(code)
        .onConflictDoUpdate({ target: resetCodes.userId, set: code });
    },
    async remove(userId) {
      await db.delete(resetCodes).where(eq(resetCodes.userId, userId));
    },
  };
}

import { and, eq, gt, lt, lte, sql } from 'drizzle-orm';
import type { NodePgDatabase } from 'drizzle-orm/node-postgres';
import type { AttemptStore } from './attemptStore';
import { attempts } from '../database/tables/attempts';

export function postgresAttempts(db: NodePgDatabase): AttemptStore {
  return {
    async take({ key, limit, at, expiresAt }) {
      await db.delete(attempts).where(and(eq(attempts.key, key), lte(attempts.expiresAt, at)));
      const { rowCount } = await db
        .insert(attempts)
        .values({ key, count: 1, expiresAt })
        .onConflictDoUpdate({
          target: attempts.key,
          set: { count: sql`${attempts.count} + 1` },
          setWhere: lt(attempts.count, limit),
        });
      return rowCount === 1;
    },
    async giveBack(key) {
      await db
        .update(attempts)
        .set({ count: sql`${attempts.count} - 1` })
        .where(and(eq(attempts.key, key), gt(attempts.count, 0)));
    },
    async removeExpired(at) {
      await db.delete(attempts).where(lte(attempts.expiresAt, at));
    },
  };
}

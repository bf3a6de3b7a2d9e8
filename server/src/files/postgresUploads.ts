import { and, eq, getTableColumns, lt, not, type SQL } from 'drizzle-orm';
import type { NodePgDatabase } from 'drizzle-orm/node-postgres';
import { isAnyOf } from '../database/sql';
import { memberships } from '../database/tables/memberships';
import { uploads } from '../database/tables/uploads';
import type { UploadStore } from './fileStores';

const locationFields = { teamId: uploads.scopeId, contentId: uploads.contentId };

function isAmong(teamId: string, ids: string[]): SQL | undefined {
  return and(eq(uploads.scopeId, teamId), isAnyOf(uploads.id, ids));
}

export function postgresUploads(db: NodePgDatabase): UploadStore {
  return {
    async add({ teamId, ...upload }) {
      const row = { ...upload, scopeId: teamId };
      const { rowCount } = await db.insert(uploads).values(row).onConflictDoNothing();
      return rowCount === 1;
    },
    async findFor(userId, id) {
      const found = await db
        .select({ ...getTableColumns(uploads), teamId: memberships.teamId })
        .from(uploads)
        .innerJoin(memberships, eq(memberships.teamId, uploads.scopeId))
        .where(and(eq(memberships.userId, userId), eq(uploads.id, id)))
        .orderBy(uploads.uploadedAt);
      return found.at(0);
    },
    async claim(teamId, ids) {
      const claimed = await db
        .update(uploads)
        .set({ claimed: true })
        .where(isAmong(teamId, ids))
        .returning({ id: uploads.id });
      return claimed.map(({ id }) => id);
    },
    remove: (teamId, ids) =>
      db.delete(uploads).where(isAmong(teamId, ids)).returning(locationFields),
    removeUnclaimed: (uploadedBefore) =>
      db
        .delete(uploads)
        .where(and(not(uploads.claimed), lt(uploads.uploadedAt, uploadedBefore)))
        .returning(locationFields),
  };
}

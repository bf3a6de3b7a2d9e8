import { sql } from 'drizzle-orm';
import { foreignKey, index, pgTable, primaryKey, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { users } from './accounts';
import { drivers } from './garage';
import { role, teams } from './teams';

export const memberships = pgTable(
  'memberships',
  {
    teamId: uuid()
      .notNull()
      .references(() => teams.id, { onDelete: 'cascade' }),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    role: role().notNull(),
    driverId: uuid(),
  },
  (table) => [
    primaryKey({ columns: [table.teamId, table.userId] }),
    index('memberships_user').on(table.userId),
    uniqueIndex('memberships_one_owner')
      .on(table.teamId)
      .where(sql`${table.role} = 'owner'`),
    foreignKey({
      name: 'memberships_driver_id_fk',
      columns: [table.teamId, table.driverId],
      foreignColumns: [drivers.scopeId, drivers.id],
    }),
  ],
);

import { sql } from 'drizzle-orm';
import { boolean, index, integer, pgTable, timestamp, uuid } from 'drizzle-orm/pg-core';
import { keyOf, teamKey } from './recordKeys';

export const uploads = pgTable(
  'uploads',
  {
    ...teamKey,
    contentId: uuid().notNull(),
    sizeBytes: integer().notNull(),
    uploadedAt: timestamp({ withTimezone: true }).notNull(),
    claimed: boolean().notNull(),
  },
  (table) => [
    keyOf(table),
    index('uploads_unclaimed')
      .on(table.uploadedAt)
      .where(sql`not ${table.claimed}`),
  ],
);

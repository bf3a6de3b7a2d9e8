import { integer, pgTable, text, timestamp } from 'drizzle-orm/pg-core';

/** In the database, so that a restart or a second server process gives a guesser nothing. */
export const attempts = pgTable('attempts', {
  key: text().primaryKey(),
  count: integer().notNull(),
  expiresAt: timestamp({ withTimezone: true }).notNull(),
});

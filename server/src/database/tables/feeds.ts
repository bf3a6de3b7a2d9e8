import {
  bigint,
  boolean,
  index,
  pgTable,
  primaryKey,
  text,
  timestamp,
  uuid,
} from 'drizzle-orm/pg-core';
import type { RecordKind } from '../../../../domain/records/kinds';
import type { EditOutcome } from '../../../../domain/sync';
import { keyOf, teamKey, userKey } from './recordKeys';

const stampColumns = {
  kind: text().$type<RecordKind>().notNull(),
  changeNumber: bigint({ mode: 'number' }).notNull(),
  editedAt: timestamp({ withTimezone: true }).notNull(),
  senderId: uuid(),
  removed: boolean().notNull(),
};

export const teamStamps = pgTable('team_stamps', { ...teamKey, ...stampColumns }, (table) => [
  primaryKey({ columns: [table.id, table.scopeId, table.kind] }),
  index('team_stamps_feed').on(table.scopeId, table.changeNumber),
]);

export const userStamps = pgTable('user_stamps', { ...userKey, ...stampColumns }, (table) => [
  primaryKey({ columns: [table.id, table.scopeId, table.kind] }),
  index('user_stamps_feed').on(table.scopeId, table.changeNumber),
]);

// Keyed by the edit's id. They never expire, since a phone may resend after any time offline.
const replyColumns = {
  outcome: text().$type<EditOutcome>().notNull(),
  cursor: bigint({ mode: 'number' }).notNull(),
};

export const teamReplies = pgTable('team_replies', { ...teamKey, ...replyColumns }, (table) => [
  keyOf(table),
]);

export const userReplies = pgTable('user_replies', { ...userKey, ...replyColumns }, (table) => [
  keyOf(table),
]);

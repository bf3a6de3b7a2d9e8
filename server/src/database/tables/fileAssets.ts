import { integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import type { FileAsset } from '../../../../domain/records/fileAsset';
import { isoTimestamp } from '../columns';
import { keyOf, link, teamKey } from './recordKeys';
import { uploads } from './uploads';

/** `ownerId` points into the table that `ownerType` names, which a foreign key can't say. */
export const fileAssets = pgTable(
  'file_assets',
  {
    ...teamKey,
    ownerType: text().$type<FileAsset['ownerType']>().notNull(),
    ownerId: uuid().notNull(),
    name: text().notNull(),
    mime: text().notNull(),
    size: integer().notNull(),
    storageKey: uuid().notNull(),
    createdAt: isoTimestamp().notNull(),
  },
  (table) => [keyOf(table), ...link(table, table.storageKey, uploads)],
);

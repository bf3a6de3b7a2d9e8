import { integer, pgTable, text } from 'drizzle-orm/pg-core';
import type { Corner, Loop, Position, StartLine } from '../../../../domain/records/circuit';
import { isoTimestamp, json } from '../columns';
import { keyOf, teamKey } from './recordKeys';

/** Custom circuits only. A `circuitId` may name a bundled one instead, so it has no foreign key. */
export const circuits = pgTable(
  'circuits',
  {
    ...teamKey,
    name: text().notNull(),
    country: text(),
    region: text().notNull(),
    centre: json().$type<Position>(),
  },
  (table) => [keyOf(table)],
);

export const layouts = pgTable(
  'layouts',
  {
    ...teamKey,
    circuitId: text().notNull(),
    name: text().notNull(),
    createdAt: isoTimestamp().notNull(),
    path: json().$type<Loop>().notNull(),
    lengthM: integer().notNull(),
    startLine: json().$type<StartLine>().notNull(),
    corners: json().$type<Corner[]>().notNull(),
  },
  (table) => [keyOf(table)],
);

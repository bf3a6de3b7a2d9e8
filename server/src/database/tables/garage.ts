import { sql } from 'drizzle-orm';
import { boolean, check, doublePrecision, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import type { LoggerKind } from '../../../../domain/records/logger';
import { isoTimestamp } from '../columns';
import { keyOf, link, teamKey } from './recordKeys';

export const drivers = pgTable(
  'drivers',
  { ...teamKey, name: text().notNull(), category: text().notNull(), number: integer() },
  (table) => [keyOf(table)],
);

export const vehicles = pgTable(
  'vehicles',
  {
    ...teamKey,
    name: text().notNull(),
    chassis: text().notNull(),
    year: integer(),
    hasGearbox: boolean().notNull(),
    retired: boolean().notNull(),
    notes: text().notNull(),
  },
  (table) => [keyOf(table)],
);

export const engines = pgTable(
  'engines',
  {
    ...teamKey,
    model: text().notNull(),
    serial: text().notNull(),
    hours: doublePrecision().notNull(),
    hoursReadAt: isoTimestamp().notNull(),
  },
  (table) => [keyOf(table)],
);

export const equipment = pgTable(
  'equipment',
  { ...teamKey, kind: text().notNull(), name: text().notNull(), notes: text().notNull() },
  (table) => [keyOf(table)],
);

export const serviceRecords = pgTable(
  'service_records',
  {
    ...teamKey,
    vehicleId: uuid(),
    engineId: uuid(),
    doneAt: isoTimestamp().notNull(),
    item: text().notNull(),
    dueEveryHours: doublePrecision(),
    dueEverySessions: integer(),
    notes: text().notNull(),
  },
  (table) => [
    keyOf(table),
    ...link(table, table.vehicleId, vehicles),
    ...link(table, table.engineId, engines),
    check(
      'service_records_one_subject',
      sql`num_nonnulls(${table.vehicleId}, ${table.engineId}) = 1`,
    ),
  ],
);

export const loggers = pgTable(
  'loggers',
  {
    ...teamKey,
    kind: text().$type<LoggerKind>().notNull(),
    address: text().notNull(),
    name: text().notNull(),
    serial: text().notNull(),
    firmware: text(),
    lastConnectedAt: isoTimestamp().notNull(),
    lastDriverId: uuid(),
    lastVehicleId: uuid(),
    lastEngineId: uuid(),
  },
  (table) => [
    keyOf(table),
    ...link(table, table.lastDriverId, drivers),
    ...link(table, table.lastVehicleId, vehicles),
    ...link(table, table.lastEngineId, engines),
  ],
);

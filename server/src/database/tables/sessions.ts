import { boolean, doublePrecision, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import type { Conditions, Lap } from '../../../../domain/records/session';
import { isoTimestamp } from '../columns';
import { layouts } from './circuits';
import { drivers, engines, loggers, vehicles } from './garage';
import { keyOf, link, teamKey } from './recordKeys';
import { setups } from './setups';
import { uploads } from './uploads';

export const sessions = pgTable(
  'sessions',
  {
    ...teamKey,
    driverId: uuid().notNull(),
    vehicleId: uuid().notNull(),
    engineId: uuid(),
    circuitId: text().notNull(),
    layoutId: uuid(),
    setupId: uuid().notNull(),
    loggerId: uuid(),
    startedAt: isoTimestamp().notNull(),
    durationMs: integer().notNull(),
    fileName: text().notNull(),
    sourceFile: text().notNull(),
    rawKey: uuid().notNull(),
  },
  (table) => [
    keyOf(table),
    ...link(table, table.driverId, drivers),
    ...link(table, table.vehicleId, vehicles),
    ...link(table, table.engineId, engines),
    ...link(table, table.layoutId, layouts),
    ...link(table, table.setupId, setups),
    ...link(table, table.loggerId, loggers),
    ...link(table, table.rawKey, uploads),
  ],
);

export const laps = pgTable(
  'laps',
  {
    ...teamKey,
    sessionId: uuid().notNull(),
    number: integer().notNull(),
    kind: text().$type<Lap['kind']>().notNull(),
    timeMs: integer().notNull(),
    valid: boolean().notNull(),
    invalidReason: text().$type<Lap['invalidReason']>(),
    sampleKey: uuid(),
  },
  (table) => [
    keyOf(table),
    ...link(table, table.sessionId, sessions),
    ...link(table, table.sampleKey, uploads),
  ],
);

export const lapValidities = pgTable(
  'lap_validities',
  { ...teamKey, valid: boolean().notNull() },
  (table) => [keyOf(table), ...link(table, table.id, laps)],
);

export const runs = pgTable(
  'runs',
  {
    ...teamKey,
    vehicleId: uuid(),
    engineId: uuid(),
    startedAt: isoTimestamp().notNull(),
    durationMs: integer().notNull(),
  },
  (table) => [
    keyOf(table),
    ...link(table, table.vehicleId, vehicles),
    ...link(table, table.engineId, engines),
  ],
);

export const conditions = pgTable(
  'conditions',
  {
    ...teamKey,
    purpose: text().$type<Conditions['purpose']>(),
    surface: text().$type<Conditions['surface']>(),
    airTemperatureC: doublePrecision(),
    hotPressureFrontBar: doublePrecision(),
    hotPressureRearBar: doublePrecision(),
  },
  (table) => [keyOf(table), ...link(table, table.id, sessions)],
);

/** `authorId` has no foreign key: a note stays with the team when its author's account goes. */
export const notes = pgTable(
  'notes',
  {
    ...teamKey,
    sessionId: uuid().notNull(),
    lapId: uuid(),
    authorId: uuid().notNull(),
    authorName: text().notNull(),
    createdAt: isoTimestamp().notNull(),
    text: text().notNull(),
  },
  (table) => [
    keyOf(table),
    ...link(table, table.sessionId, sessions),
    ...link(table, table.lapId, laps),
  ],
);

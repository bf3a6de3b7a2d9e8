import { sql } from 'drizzle-orm';
import { check, doublePrecision, integer, pgTable, text, unique, uuid } from 'drizzle-orm/pg-core';
import { isoTimestamp } from '../columns';
import { vehicles } from './garage';
import { keyOf, link, teamKey } from './recordKeys';

/** `createdBy` and `tyreSetId` have no foreign key: a version outlives its author and its tyres. */
export const setups = pgTable(
  'setups',
  {
    ...teamKey,
    vehicleId: uuid().notNull(),
    version: integer().notNull(),
    createdAt: isoTimestamp().notNull(),
    createdBy: uuid().notNull(),
    createdByName: text().notNull(),

    frontWidthMm: integer(),
    rearWidthMm: integer(),
    rideHeight: text().notNull(),
    camberDeg: doublePrecision(),
    casterDeg: doublePrecision(),
    tyrePressureFrontBar: doublePrecision(),
    tyrePressureRearBar: doublePrecision(),
    gearing: text().notNull(),
    carb: text().notNull(),
    notes: text().notNull(),

    toeMm: doublePrecision(),
    axle: text().notNull(),
    frontHubs: text().notNull(),
    rearHubs: text().notNull(),
    torsionBars: text().notNull(),
    seatPosition: text().notNull(),
    ballastKg: doublePrecision(),
    mainJet: text().notNull(),
    needle: text().notNull(),
    plug: text().notNull(),
    tyreSetId: uuid(),
  },
  (table) => [
    keyOf(table),
    ...link(table, table.vehicleId, vehicles),
    unique('setups_version_unique').on(table.vehicleId, table.version, table.scopeId),
    check('setups_front_pressure', sql`${table.tyrePressureFrontBar} between 0.3 and 2.5`),
    check('setups_rear_pressure', sql`${table.tyrePressureRearBar} between 0.3 and 2.5`),
  ],
);

import { pgTable, text, uuid } from 'drizzle-orm/pg-core';
import type {
  Chart,
  Preferences,
  PressureUnit,
  SpeedUnit,
} from '../../../../domain/records/personal';
import { json } from '../columns';
import { keyOf, userKey } from './recordKeys';

export const preferences = pgTable(
  'preferences',
  {
    ...userKey,
    theme: text().$type<Preferences['theme']>().notNull(),
    speedUnit: text().$type<SpeedUnit>().notNull(),
    pressureUnit: text().$type<PressureUnit>().notNull(),
    lastViewId: uuid(),
  },
  (table) => [keyOf(table)],
);

export const favorites = pgTable(
  'favorites',
  { ...userKey, circuitId: text().notNull() },
  (table) => [keyOf(table)],
);

export const savedViews = pgTable(
  'saved_views',
  { ...userKey, name: text().notNull(), charts: json().$type<Chart[]>().notNull() },
  (table) => [keyOf(table)],
);

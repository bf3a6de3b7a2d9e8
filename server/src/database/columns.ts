import { customType } from 'drizzle-orm/pg-core';

/** A `timestamptz` that is read and written as ISO text, as records hold their times. */
export const isoTimestamp = customType<{ data: string; driverData: string }>({
  dataType: () => 'timestamp with time zone',
  fromDriver: (value) => new Date(value).toISOString(),
});

/** Drizzle's own `jsonb` stores a prepared statement's null as the JSON value, not as NULL. */
export const json = customType<{ data: unknown; driverData: unknown }>({
  dataType: () => 'jsonb',
  toDriver: (value) => (value === null ? null : JSON.stringify(value)),
});

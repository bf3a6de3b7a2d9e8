import { z } from 'zod';

// PostgreSQL stores neither NUL nor half of a surrogate pair.
const UNSTORABLE_CHARACTER = /[\0\uD800-\uDFFF]/u;

export const idSchema = z.uuid().toLowerCase();

/** An instant, rewritten in UTC so that two of them compare as text. */
export const timestampSchema = z.iso
  .datetime({ offset: true, abort: true, error: 'Enter a date and time' })
  .overwrite((value) => new Date(value).toISOString())
  .refine((value) => value >= '1970' && value < '2200', 'Enter a date between 1970 and 2199');

export function text(maxLength: number): z.ZodString {
  return z
    .string()
    .trim()
    .max(maxLength, `Use at most ${maxLength} characters`)
    .refine((value) => !UNSTORABLE_CHARACTER.test(value), 'Remove the invisible characters');
}

export function requiredText(maxLength: number, messageWhenEmpty: string): z.ZodString {
  return text(maxLength).min(1, messageWhenEmpty);
}

export function decimalBetween(min: number, max: number, unit = ''): z.ZodNumber {
  const message = `Enter a number from ${min} to ${max} ${unit}`.trim();
  return z.number(message).min(min, message).max(max, message);
}

export function integerBetween(min: number, max: number, unit = ''): z.ZodNumber {
  return decimalBetween(min, max, unit).int('Enter a whole number');
}

/** A field that may be left out. It is always stored as null, never as undefined. */
export function optional<Schema extends z.ZodType>(
  schema: Schema,
): z.ZodDefault<z.ZodNullable<Schema>> {
  return schema.nullable().default(null);
}

export const notesSchema = text(4000).default('');

export const tyrePressureSchema = decimalBetween(0.3, 2.5, 'bar');

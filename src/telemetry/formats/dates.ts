import { isValid } from 'date-fns/isValid';
import { parse } from 'date-fns/parse';
import type { Pause } from '../pause';
import { convertInPlace, spreadRows } from './arrays';

const DAY_MS = 24 * 60 * 60 * 1000;
const DAWN_MS = DAY_MS * 0.25;
const EVENING_MS = DAY_MS * 0.75;

const DAY_PATTERNS = ['MMMM d', 'd MMMM', 'd M', 'M d'].flatMap((day) => [
  `${day} yy`,
  `${day} yyyy`,
]);
const TIME_PATTERNS = ['H m', 'H m s', 'h m a', 'h m s a'];

/** Reads a time without a zone as the phone's. What `pattern` lacks is taken from `day`. */
export function localDate(text: string, pattern: string, day = new Date(2030, 0)): Date | null {
  const date = parse(text, pattern, day);
  return isValid(date) && date.getFullYear() > 1900 ? date : null;
}

function wordsOf(text: string): string {
  return (text.match(/[a-z]+|\d+/gi) ?? []).join(' ');
}

/** A day and a time as a PC spells them. Null where they are unclear, as 01/02/2026 is. */
export function spelledDate(dayText: string, timeText: string): Date | null {
  const dayWords = wordsOf(dayText).replace(/^(mon|tue|wed|thu|fri|sat|sun)\w* /i, '');
  const patterns = /^\d{4}/.test(dayWords) ? ['yyyy M d'] : DAY_PATTERNS;
  const [day, ...others] = patterns.flatMap((pattern) => localDate(dayWords, pattern) ?? []);
  if (!day || others.some((other) => other.getTime() !== day.getTime())) return null;
  return (
    TIME_PATTERNS.map((pattern) => localDate(wordsOf(timeText), pattern, day)).find(Boolean) ?? null
  );
}

/** Unix ms for ISO 8601 text, also with a space for the T, 9:30 for 09:30 or a decimal comma. */
export function isoToMs(text: string): number {
  const iso = text.trim().toUpperCase().replace(' ', 'T').replace(',', '.');
  // Engines differ in what else they take for a date.
  if (iso[10] !== 'T') return NaN;
  return Date.parse(iso[12] === ':' ? iso.replace('T', 'T0') : iso);
}

/** The moment with this time of day that is nearest to `nearMs`. */
export function nearestWithTimeOfDay(timeOfDayMs: number, nearMs: number): number {
  return timeOfDayMs + Math.round((nearMs - timeOfDayMs) / DAY_MS) * DAY_MS;
}

/** Makes times of day run on across midnight: in an evening's file, the small hours come last. */
export async function unwrapMidnight(clockMs: Float64Array, pause: Pause): Promise<void> {
  if (!spreadRows(clockMs.length).some((row) => clockMs[row] > EVENING_MS)) return;
  await convertInPlace(clockMs, pause, (timeMs) => (timeMs < DAWN_MS ? timeMs + DAY_MS : timeMs));
}

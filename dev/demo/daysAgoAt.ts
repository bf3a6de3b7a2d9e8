import { parse } from 'date-fns/parse';
import { subDays } from 'date-fns/subDays';

/** The demo is dated from the day that it is made, so that it always looks recent. */
export function daysAgoAt(days: number, clock: string): string {
  return parse(clock, 'HH:mm', subDays(new Date(), days)).toISOString();
}

import { startOfDay } from 'date-fns/startOfDay';
import { startOfYear } from 'date-fns/startOfYear';
import { subDays } from 'date-fns/subDays';

/** Whole days, both included. */
export interface DayRange {
  from: Date;
  to: Date;
}

export type QuickPeriod = 'today' | 'last7Days' | 'last30Days' | 'thisYear';
export type Period = QuickPeriod | DayRange;

const FIRST_DAYS: Record<QuickPeriod, (today: Date) => Date> = {
  today: (today) => today,
  last7Days: (today) => subDays(today, 6),
  last30Days: (today) => subDays(today, 29),
  thisYear: (today) => startOfYear(today),
};

/** The midnights that begin a period's first and last days. */
export function daysOf(period: Period, today: Date): { firstMs: number; lastMs: number } {
  const { from, to } =
    typeof period === 'string' ? { from: FIRST_DAYS[period](today), to: today } : period;
  return { firstMs: startOfDay(from).getTime(), lastMs: startOfDay(to).getTime() };
}

import { format } from 'date-fns/format';
import { isSameDay } from 'date-fns/isSameDay';
import { isSameYear } from 'date-fns/isSameYear';
import type { Option } from '../../components/ui';
import { formatDate, joinFacts } from '../../helpers/format';
import type { Choice, FilterChoices } from '../../services/sessions/filterChoices';
import type { Period, QuickPeriod } from '../../services/sessions/period';
import type { SessionFilter } from '../../services/sessions/sessionFilter';

export const QUICK_PERIODS: Option<QuickPeriod>[] = [
  { value: 'today', label: 'Today' },
  { value: 'last7Days', label: 'Last 7 days' },
  { value: 'last30Days', label: 'Last 30 days' },
  { value: 'thisYear', label: 'This year' },
];

/** "Last 7 days", "14 Jun 2026" or "12 Jun – 14 Jun 2026". */
export function periodName(period: Period): string | undefined {
  if (typeof period === 'string') return QUICK_PERIODS.find(({ value }) => value === period)?.label;

  const { from, to } = period;
  if (isSameDay(from, to)) return formatDate(to);
  return `${isSameYear(from, to) ? format(from, 'd MMM') : formatDate(from)} – ${formatDate(to)}`;
}

export function choiceName(choices: Choice[], chosenId: string | undefined): string | undefined {
  return choices.find(({ id }) => id === chosenId)?.name;
}

/** "Junior driver · Last 7 days". Empty when nothing is chosen. */
export function filterName(filter: SessionFilter, choices: FilterChoices): string {
  return joinFacts(
    choiceName(choices.drivers, filter.driverId),
    choiceName(choices.karts, filter.vehicleId),
    choiceName(choices.circuits, filter.circuitId),
    filter.period && periodName(filter.period),
  );
}

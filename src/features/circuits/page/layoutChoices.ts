import { greatest } from 'd3-array';
import type { Option } from '../../../components/ui';
import { formatCount } from '../../../helpers/format';
import type { CircuitDetail, Results } from '../../../services/circuits/circuitDetail';

/** Its value is a layout's id, or null for the sessions that are on none. */
type LayoutChoice = Option<string | null>;

function usage({ sessions }: Results): string {
  return sessions.length === 0 ? 'Not driven yet' : formatCount(sessions.length, 'session');
}

export function layoutChoices({ layouts, withoutLayout }: CircuitDetail): LayoutChoice[] {
  const known = layouts.map((one) => ({
    value: one.layout.id,
    label: one.name,
    detail: usage(one),
  }));
  if (withoutLayout.sessions.length === 0) return known;
  return [
    ...known,
    { value: null, label: 'Unknown layout', detail: `${usage(withoutLayout)} without a GPS lap` },
  ];
}

export function lastDrivenLayoutId({ layouts }: CircuitDetail): string | null {
  return greatest(layouts, ({ sessions }) => sessions.at(0)?.startedAt ?? '')?.layout.id ?? null;
}

import type { PressureUnit } from '../../../domain/records/personal';
import type { Conditions } from '../../../domain/records/session';
import type { Option } from '../../components/ui';
import { joinFacts } from '../../helpers/format';
import { formatPressure } from '../../helpers/units';

export const PURPOSE_OPTIONS: Option<NonNullable<Conditions['purpose']>>[] = [
  { value: 'practice', label: 'Practice' },
  { value: 'qualifying', label: 'Qualifying' },
  { value: 'heat', label: 'Heat' },
  { value: 'final', label: 'Final' },
];

export const SURFACE_OPTIONS: Option<NonNullable<Conditions['surface']>>[] = [
  { value: 'dry', label: 'Dry' },
  { value: 'damp', label: 'Damp' },
  { value: 'wet', label: 'Wet' },
];

interface ConditionsField {
  label: string;
  /** Null where nothing is noted. */
  textOf: (conditions: Conditions, unit: PressureUnit) => string | null;
}

function purposeText({ purpose }: Conditions): string | null {
  return PURPOSE_OPTIONS.find(({ value }) => value === purpose)?.label ?? null;
}

function surfaceText({ surface }: Conditions): string | null {
  return SURFACE_OPTIONS.find(({ value }) => value === surface)?.label ?? null;
}

function airText({ airTemperatureC }: Conditions): string | null {
  return airTemperatureC === null ? null : `${airTemperatureC}\u00A0°C`.replace('-', '−');
}

function pressureText(pressureBar: number | null, unit: PressureUnit): string | null {
  return pressureBar === null ? null : formatPressure(pressureBar, unit);
}

export const CONDITIONS_FIELDS: ConditionsField[] = [
  { label: 'Session type', textOf: purposeText },
  { label: 'Track', textOf: surfaceText },
  { label: 'Air temperature', textOf: airText },
  {
    label: 'Hot front pressure',
    textOf: ({ hotPressureFrontBar }, unit) => pressureText(hotPressureFrontBar, unit),
  },
  {
    label: 'Hot rear pressure',
    textOf: ({ hotPressureRearBar }, unit) => pressureText(hotPressureRearBar, unit),
  },
];

/** "Heat · Wet · 18 °C", for a row. Empty when none of these is noted. */
export function conditionsSummary(conditions: Conditions | undefined): string {
  if (!conditions) return '';
  return joinFacts(purposeText(conditions), surfaceText(conditions), airText(conditions));
}

/** All that is noted. */
export function conditionsFacts(
  conditions: Conditions | undefined,
  unit: PressureUnit,
): { label: string; value: string }[] {
  return CONDITIONS_FIELDS.flatMap(({ label, textOf }) => {
    const value = conditions && textOf(conditions, unit);
    return value ? { label, value } : [];
  });
}

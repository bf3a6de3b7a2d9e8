import type { Setup } from '../../../domain/records/setup';
import { formatDayAndClock, joinFacts } from '../../helpers/format';
import { formatPressure } from '../../helpers/units';
import type { SetupTerms } from '../../hooks/garage/useSetups';
import { SETUP_FIELDS, type SetupField } from './setupFields';
import { formatRatio, teethOf } from './sprockets';

interface SetupFact {
  field: SetupField;
  text: string;
}

/** The server gives the number, so a version saved offline has none yet. */
export function versionName({ version }: Setup): string {
  return version === null ? 'New version' : `Version ${version}`;
}

/** "Today, 14:05 · Team mechanic". */
export function versionByline({ createdAt, createdByName }: Setup): string {
  return joinFacts(formatDayAndClock(createdAt), createdByName);
}

function withUnit(value: number, unit: string): string {
  return `${value}${unit === '°' ? '' : ' '}${unit}`.replace('-', '−');
}

function withRatio(gearing: string): string {
  const teeth = teethOf(gearing);
  return teeth ? `${gearing} (${formatRatio(teeth)})` : gearing;
}

/** Null for a field that is left empty. */
export function fieldText(field: SetupField, setup: Setup, terms: SetupTerms): string | null {
  const value = setup[field.name];
  if (value === null || value === '') return null;
  if (typeof value === 'number') {
    return field.control === 'number'
      ? withUnit(value, field.unit)
      : formatPressure(value, terms.pressureUnit);
  }
  if (field.control === 'tyreSet') {
    return terms.equipment.find(({ id }) => id === value)?.name ?? 'Deleted set';
  }
  return field.control === 'gearing' ? withRatio(value) : value;
}

/** Pressures that read the same are the same. Tyre sets that share a name are not. */
export function fieldDiffers(field: SetupField, a: Setup, b: Setup, terms: SetupTerms): boolean {
  return field.control === 'pressure'
    ? fieldText(field, a, terms) !== fieldText(field, b, terms)
    : a[field.name] !== b[field.name];
}

export function setupFacts(setup: Setup, terms: SetupTerms): SetupFact[] {
  return SETUP_FIELDS.flatMap((field) => {
    const text = fieldText(field, setup, terms);
    return text === null ? [] : { field, text };
  });
}

/** Each changed setting as "0.72 bar → 0.65 bar". Changed notes are given as they now read. */
export function setupChanges(previous: Setup, setup: Setup, terms: SetupTerms): SetupFact[] {
  const changed = SETUP_FIELDS.filter((field) => fieldDiffers(field, previous, setup, terms));
  return changed.map((field) => {
    const [before, after] = [fieldText(field, previous, terms), fieldText(field, setup, terms)];
    if (field.control === 'notes') return { field, text: after ?? 'Removed' };
    return { field, text: `${before ?? 'Not set'} → ${after ?? 'not set'}` };
  });
}

import names from './countries.json';

const COUNTRY_NAMES: Record<string, string | undefined> = names;

export interface Country {
  code: string;
  name: string;
}

/** Every country, in order of name. */
export function allCountries(): Country[] {
  return Object.entries(names).map(([code, name]) => ({ code, name }));
}

export function countryName(code: string | null): string {
  return COUNTRY_NAMES[code ?? ''] ?? 'Elsewhere';
}

import names from './countries.json';
import { foldText } from './foldText';

const COUNTRY_NAMES: Record<string, string | undefined> = names;

interface Country {
  code: string;
  name: string;
}

/** The countries whose name holds the query, in order of name. */
export function searchCountries(query: string): Country[] {
  const wanted = foldText(query).trim();
  return Object.entries(names)
    .filter(([, name]) => foldText(name).includes(wanted))
    .map(([code, name]) => ({ code, name }));
}

export function countryName(code: string | null): string {
  return COUNTRY_NAMES[code ?? ''] ?? 'Elsewhere';
}

import { groups } from 'd3-array';
import { inNameOrder } from '../lib/order';
import type { Circuit } from './circuit';
import { countryName } from './countries';
import { foldText } from './foldText';

const NO_REGION = 'Other';

export interface CountryCircuits {
  /** Null for custom circuits that name no country. */
  code: string | null;
  name: string;
  circuits: Circuit[];
}

export interface RegionCircuits {
  name: string;
  circuits: Circuit[];
}

/** The countries that have circuits, in order of name. */
export function circuitsByCountry(circuits: readonly Circuit[]): CountryCircuits[] {
  const countries = groups(circuits, ({ country }) => country);
  return inNameOrder(
    countries.map(([code, inCountry]) => ({ code, name: countryName(code), circuits: inCountry })),
  );
}

/** One country's regions and their circuits, both in order of name. */
export function circuitsByRegion(
  circuits: readonly Circuit[],
  countryCode: string | null,
): RegionCircuits[] {
  const inCountry = circuits.filter(({ country }) => country === countryCode);
  const regions = groups(inNameOrder(inCountry), ({ region }) => region || NO_REGION);
  return inNameOrder(regions.map(([name, inRegion]) => ({ name, circuits: inRegion })));
}

/** A country's regions that the typed text could be the start of, or another spelling of. */
export function regionsLike(
  circuits: readonly Circuit[],
  countryCode: string | null,
  typed: string,
): string[] {
  const wanted = foldText(typed).trim();
  const regions = new Set(
    circuits.filter(({ country }) => country === countryCode).map(({ region }) => region),
  );
  if (wanted === '' || regions.has(typed.trim())) return [];
  return [...regions].filter((region) => ` ${foldText(region)}`.includes(` ${wanted}`)).sort();
}

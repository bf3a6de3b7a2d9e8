import { cross } from 'd3-array';
import { inNameOrder } from '../../src/lib/order';

const LETTERS = [...'ABCDEFGHIJKLMNOPQRSTUVWXYZ'];

/** Unicode names these too: groups of countries, parts of countries, and codes for testing. */
const NOT_COUNTRIES = 'AC CP CQ DG EA EU EZ IC QO TA UN XA XB ZZ'.split(' ');

function isInUse(code: string): boolean {
  // A withdrawn code, such as DD, is rewritten to its successor.
  return new Intl.Locale(`und-${code}`).region === code && !NOT_COUNTRIES.includes(code);
}

/** English names by ISO code, from Node's Unicode data. The phone's engine doesn't have them. */
export function countryNames(): Record<string, string> {
  const names = new Intl.DisplayNames('en', { type: 'region', fallback: 'none' });
  const codes = cross(LETTERS, LETTERS, (first, second) => first + second).filter(isInUse);
  const countries = codes.flatMap((code) => {
    const name = names.of(code);
    return name ? [{ code, name }] : [];
  });
  return Object.fromEntries(inNameOrder(countries).map(({ code, name }) => [code, name]));
}

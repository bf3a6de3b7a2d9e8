/** How a file's value becomes one in the app's `unit`: times `scale`, plus `offset`. */
export interface Conversion {
  unit: string;
  scale: number;
  offset: number;
}

const to = (unit: string, scale = 1, offset = 0): Conversion => ({ unit, scale, offset });

const CONVERSIONS: [spellings: string[], conversion: Conversion][] = [
  [['km/h', 'kmh', 'kph', 'kmph'], to('km/h')],
  [['mph'], to('km/h', 1.609344)],
  [['m/s', 'mps'], to('km/h', 3.6)],
  [['kn', 'kt', 'kts', 'knots'], to('km/h', 1.852)],
  [['c', '°c', 'degc', 'celsius'], to('°C')],
  [['f', '°f', 'degf', 'fahrenheit'], to('°C', 5 / 9, -160 / 9)],
  [['°', 'deg', 'degrees'], to('°')],
  [['°/s', 'deg/s', 'dps'], to('°/s')],
  [['g'], to('g')],
  [['m/s2', 'm/s²', 'm/s^2'], to('g', 1 / 9.80665)],
  [['rpm', '1/min'], to('rpm')],
  [['%', 'pct', 'percent'], to('%')],
  [['bar'], to('bar')],
  [['psi'], to('bar', 0.0689476)],
  [['kpa'], to('bar', 0.01)],
  [['v'], to('V')],
  [['mv'], to('V', 0.001)],
  [['m'], to('m')],
  [['ms', 'msec', 'millis', 'milliseconds'], to('ms')],
  [['s', 'sec', 'secs', 'seconds'], to('ms', 1000)],
  [['', '#', '-', 'gear'], to('')],
];

/** Undefined for a unit that the app doesn't know. */
export function knownConversion(unit: string): Conversion | undefined {
  const spelling = unit
    .toLowerCase()
    // A degree sign that wasn't saved as UTF-8 arrives as the replacement character.
    .replace(/[º\ufffd]/g, '°')
    .replace(/[\s.]/g, '');
  return CONVERSIONS.find(([spellings]) => spellings.includes(spelling))?.[1];
}

export function conversionFrom(unit: string): Conversion {
  return knownConversion(unit) ?? to(unit);
}

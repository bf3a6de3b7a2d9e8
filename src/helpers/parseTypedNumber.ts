const DECIMAL = /^[+-]?(\d+\.?\d*|\.\d+)$/;

/** Takes "0,85" as well as "0.85". Null for an empty field, and NaN for anything else. */
export function parseTypedNumber(typed: string): number | null {
  const text = typed.trim().replace(',', '.').replace('−', '-');
  if (text === '') return null;
  return DECIMAL.test(text) ? Number(text) : NaN;
}

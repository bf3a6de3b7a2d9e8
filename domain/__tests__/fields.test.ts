import { idSchema, integerBetween, optional, text, timestampSchema } from '../fields';

it('rewrites a time in UTC', () => {
  expect(timestampSchema.parse('2026-06-14T14:00:00+02:00')).toBe('2026-06-14T12:00:00.000Z');
});

it.each([
  'noon',
  '2026-06-14T12:00:00',
  '2026-02-30T12:00:00Z',
  '1969-12-31T23:59:59Z',
  '0000-01-01T00:00:00+23:59',
  '9999-12-31T23:59:59-23:59',
])('refuses %s as a time', (value) => {
  expect(timestampSchema.safeParse(value).success).toBe(false);
});

it('trims text before it measures it', () => {
  expect(text(4).parse('  Kart  ')).toBe('Kart');
});

it('keeps accents and emoji', () => {
  expect(text(20).parse('Zoë 🏁')).toBe('Zoë 🏁');
});

it.each(['a\0b', 'a\ud83d'])('refuses %j, which PostgreSQL can’t store', (value) => {
  expect(text(20).safeParse(value).success).toBe(false);
});

it('writes an id in lower case', () => {
  expect(idSchema.parse('7C1F6F0E-52B4-4D0B-9A55-3F1DE0C8A6B1')).toBe(
    '7c1f6f0e-52b4-4d0b-9a55-3f1de0c8a6b1',
  );
});

it('turns a field that is left out into null', () => {
  expect(optional(idSchema).parse(undefined)).toBeNull();
});

it('names the range and the unit of a number that is outside it', () => {
  const { error } = integerBetween(500, 1600, 'mm').safeParse(499);

  expect(error.issues[0].message).toBe('Enter a number from 500 to 1600 mm');
});

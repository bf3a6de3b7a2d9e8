import { formatCount, formatDelta, formatFileSize, formatLapTime, joinFacts } from '../format';

it.each([
  [52_310, '52.310'],
  [62_973, '1:02.973'],
  [59_999.6, '1:00.000'],
])('writes a lap of %d ms as %s', (timeMs, text) => {
  expect(formatLapTime(timeMs)).toBe(text);
});

it.each([
  [590, '+0.590'],
  [-42, '−0.042'],
  [-0.2, '0.000'],
])('writes a difference of %d ms as %s', (deltaMs, text) => {
  expect(formatDelta(deltaMs)).toBe(text);
});

it('writes the largest allowed file as 25 MB', () => {
  expect(formatFileSize(25 * 1024 * 1024)).toBe('25.0 MB');
});

it('uses the singular for exactly one', () => {
  expect([0, 1, 2].map((count) => formatCount(count, 'lap'))).toEqual([
    '0 laps',
    '1 lap',
    '2 laps',
  ]);
});

it('leaves missing facts out of a line', () => {
  expect(joinFacts('Kart 1', '', null, 'Dry')).toBe('Kart 1 · Dry');
});

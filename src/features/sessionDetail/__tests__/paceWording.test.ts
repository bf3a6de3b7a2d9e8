import { consistencyFigures, gearingLines, possibleLapSentence } from '../paceWording';

const revs = { peakRpm: 15_004, lowestRpm: 8200, slowestCorner: 4 };

it('gives the average, the range and the deviation of the laps', () => {
  expect(consistencyFigures([52_000, 52_300, 52_600])).toEqual([
    { label: 'Average', value: '52.300' },
    { label: 'Best to slowest', value: '0.600 s' },
    { label: 'Usually within', value: '±0.30 s' },
  ]);
});

it('gives no consistency for a single lap', () => {
  expect(consistencyFigures([52_000])).toEqual([]);
});

it('promises no gain when the best lap has every best corner', () => {
  expect(possibleLapSentence({ timeMs: 52_000, gainMs: 0 })).toBe(
    'Your best lap was also your best in every corner.',
  );
});

it('lowers the revs with a rear tooth less, and raises them with one more', () => {
  expect(gearingLines(revs, '11/82')).toMatchObject([
    { title: '11/82', peak: '15,000', lowest: '8,200' },
    { title: '11/81', peak: '14,820', lowest: '8,100' },
    { title: '11/83', peak: '15,190', lowest: '8,300' },
  ]);
});

it('gives only the measured revs when the setup has no gearing', () => {
  expect(gearingLines(revs, '')).toMatchObject([{ title: 'Not noted', peak: '15,000' }]);
});

import { aLap } from '../../../../test/builders';
import { lapRemark } from '../lapWording';

const cutLap = aLap({ valid: false, invalidReason: 'cut' });
const remarkOn = (line) => lapRemark({ lap: aLap(), isValid: true, canBeCharted: true, ...line });

it('says nothing about an ordinary lap', () => {
  expect(remarkOn({})).toBe('');
});

it('says why a lap was judged invalid', () => {
  expect(remarkOn({ lap: cutLap, isValid: false })).toBe('Didn’t go all the way round');
});

it('keeps the reason in view when a member has overruled it', () => {
  expect(remarkOn({ lap: cutLap })).toBe('Marked valid · Didn’t go all the way round');
});

it('says that a lap without samples can’t be charted', () => {
  expect(remarkOn({ canBeCharted: false })).toBe('Can’t be charted: no GPS');
});

it('doesn’t blame the GPS for an out-lap', () => {
  const lap = aLap({ kind: 'out', valid: false, invalidReason: 'out' });

  expect(remarkOn({ lap, isValid: false, canBeCharted: false })).toBe('Out-lap');
});

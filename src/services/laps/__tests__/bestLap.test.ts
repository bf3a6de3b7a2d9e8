import { aLap, aSession } from '../../../../test/builders';
import { recordsOf } from '../../records/snapshot';
import { bestLap } from '../bestLap';

const { id: sessionId } = aSession();
const lap = (fields) => ({ kind: 'lap', record: aLap({ sessionId, ...fields }) });
const bestOf = (...tagged) => bestLap(recordsOf(tagged), sessionId);

it('is the fastest valid lap, even without samples', () => {
  const laps = [lap({ timeMs: 52_900 }), lap({ timeMs: 52_310, sampleKey: null })];

  expect(bestOf(...laps, lap({ timeMs: 47_000, valid: false })).timeMs).toBe(52_310);
});

it('passes over a lap that a member has marked invalid', () => {
  const cut = lap({ timeMs: 51_800 });
  const verdict = { kind: 'lapValidity', record: { id: cut.record.id, valid: false } };

  expect(bestOf(cut, verdict, lap({ timeMs: 52_310 })).timeMs).toBe(52_310);
});

it('is never an in-lap, even one marked valid', () => {
  expect(bestOf(lap({ kind: 'in', valid: true }))).toBeUndefined();
});

it('is the earlier of two equal laps', () => {
  expect(bestOf(lap({ number: 5 }), lap({ number: 2 })).number).toBe(2);
});

import { aLap, aSession } from '../../../../test/builders';
import { recordsOf } from '../../records/snapshot';
import { lapLines } from '../lapLines';

function linesOf(...laps) {
  const session = aSession();
  const records = laps.map((lap) => ({
    kind: 'lap',
    record: aLap({ sessionId: session.id, ...lap }),
  }));
  return lapLines(recordsOf(records), session);
}

it('puts lap 10 after lap 9', () => {
  const lines = linesOf({ number: 10 }, { number: 9 });

  expect(lines.map(({ lap }) => lap.number)).toEqual([9, 10]);
});

it('measures a cut lap against the best valid one', () => {
  const lines = linesOf(
    { number: 1, timeMs: 47_000, valid: false, invalidReason: 'cut' },
    { number: 2, timeMs: 52_000 },
  );

  expect(lines).toMatchObject([
    { isBest: false, deltaMs: -5000 },
    { isBest: true, deltaMs: null },
  ]);
});

it('gives an in-lap no delta', () => {
  const lines = linesOf({ number: 1 }, { number: 2, kind: 'in', timeMs: 30_000 });

  expect(lines[1].deltaMs).toBeNull();
});

it('gives no delta where no lap is valid', () => {
  expect(linesOf({ valid: false })).toMatchObject([{ isBest: false, deltaMs: null }]);
});

it('lets a lap without samples be the best, but not be charted', () => {
  expect(linesOf({ sampleKey: null })).toMatchObject([{ isBest: true, canBeCharted: false }]);
});

import { aKart, aLap, aSession, aSetup } from '../../../../test/builders';
import { trendWording } from '../progressWording';
import { setupMarks } from '../setupMarks';
import { isOffScale, trendGeometry, withRoomForNumber } from '../trendGeometry';

const session = aSession({ startedAt: new Date(2024, 5, 14, 12).toISOString() });

function pointsOf(...timesMs) {
  return timesMs.map((timeMs, index) => ({
    session,
    lap: aLap({ timeMs }),
    bestSoFarMs: Math.min(...timesMs.slice(0, index + 1)),
  }));
}

describe('the wording', () => {
  it('gives the gain from the first session to the best', () => {
    expect(trendWording({ surface: 'dry', points: pointsOf(54_000, 52_180, 52_600) })).toEqual({
      headline: '1.820 s faster',
      detail: 'Over 3 dry sessions since 14 Jun 2024',
    });
  });

  it('gives the time to beat while the first session is still the best', () => {
    const { headline } = trendWording({ surface: 'wet', points: pointsOf(64_000, 65_000) });

    expect(headline).toBe('1:04.000 to beat');
  });
});

describe('the chart', () => {
  const offScale = (points) => points.map((point) => isOffScale(trendGeometry(points, 300), point));

  it('leaves a shakedown run off the scale', () => {
    expect(offScale(pointsOf(53_000, 90_000, 52_000))).toEqual([false, true, false]);
  });

  it('keeps a novice’s slow first sessions on the scale', () => {
    expect(offScale(pointsOf(75_000, 66_000, 55_000))).toEqual([false, false, false]);
  });

  it('has half a second of scale even when all times are equal', () => {
    expect(trendGeometry(pointsOf(52_000, 52_000), 300).y.domain()).toEqual([52_000, 52_500]);
  });

  it('numbers only the later of two marks that would overlap', () => {
    const geometry = trendGeometry(pointsOf(...Array(100).fill(52_000)), 300);
    const [apart, earlier, later] = [{ index: 10 }, { index: 60 }, { index: 61 }];

    expect(withRoomForNumber([apart, earlier, later], geometry)).toEqual([apart, later]);
  });
});

describe('the setup marks', () => {
  const before = aSetup({ version: 1, rearWidthMm: 1390 });
  const wider = aSetup({ version: 2, rearWidthMm: 1400 });
  const marksOf = (...changes) =>
    setupMarks(
      changes.map((setupChange) => ({ session, setupChange })),
      { pressureUnit: 'bar', equipment: [] },
    );

  it('spell out each changed setting', () => {
    expect(marksOf(null, { before, after: wider })).toEqual([
      {
        number: 1,
        index: 1,
        setupId: wider.id,
        title: '14 Jun 2024 · Version 2',
        lines: ['Rear width: 1390 mm → 1400 mm'],
      },
    ]);
  });

  it('pass over a version that changes only the notes', () => {
    expect(marksOf(null, { before, after: { ...before, notes: 'Back to dry' } })).toEqual([]);
  });

  it('name a move to another kart', () => {
    const [mark] = marksOf(null, { before, after: wider, newKart: aKart({ name: 'Spare kart' }) });

    expect(mark.lines).toEqual(['Moved to Spare kart']);
  });
});

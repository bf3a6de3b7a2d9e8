import { withTimeLost } from '../../../../dev/checkRecordings/comparisons/alterLap';
import {
  simulateBaseline,
  simulateLaps,
  withGpsGap,
} from '../../comparison/__tests__/simulatedLaps';
import { neverPause } from '../../pause';
import { lapSpread } from '../consistency';
import { sessionInsights } from '../sessionInsights';

const aboutMs = (timeMs) => expect.closeTo(timeMs, -1.5);

/** Three laps that each lose time in one corner: lap 1 in turn 1, and so on. Lap 2 is the best. */
async function simulateSession() {
  const { course, reference, samples } = await simulateBaseline();
  const laps = [300, 200, 900].map((lossMs, index) => ({
    number: index + 1,
    samples: withTimeLost(reference, reference.corners[index], lossMs),
  }));
  return { session: { course, laps, reference: null }, cleanLap: samples };
}

it('debriefs the session’s best lap against the reference', async () => {
  const { session, cleanLap } = await simulateSession();

  expect(await sessionInsights({ ...session, reference: cleanLap }, neverPause)).toMatchObject({
    lapNumber: 2,
    debrief: {
      personalBest: false,
      gapMs: aboutMs(200),
      findings: [{ corner: 2, lossMs: aboutMs(200), fasterLapNumber: null }],
    },
  });
});

it('debriefs a personal best against the best corners of the other laps', async () => {
  const { session } = await simulateSession();

  const { debrief } = await sessionInsights(
    { ...session, laps: session.laps.slice(1) },
    neverPause,
  );

  expect(debrief).toMatchObject({
    personalBest: true,
    findings: [{ corner: 2, lossMs: aboutMs(200), fasterLapNumber: 3 }],
  });
});

it('adds the best corners up to the possible lap', async () => {
  const { session } = await simulateSession();

  const { possibleLap } = await sessionInsights(session, neverPause);

  expect(possibleLap).toEqual({ timeMs: aboutMs(52_310), gainMs: aboutMs(200) });
});

it('makes no possible lap out of a lap with a GPS gap', async () => {
  const { session } = await simulateSession();
  const [other, best] = session.laps;
  const laps = [best, { ...other, samples: withGpsGap(other.samples, 300, 400) }];

  expect((await sessionInsights({ ...session, laps }, neverPause)).possibleLap).toBeNull();
});

it('names the corner that varies most', async () => {
  const { session } = await simulateSession();

  const { mostVariedCorner } = await sessionInsights(session, neverPause);

  expect(mostVariedCorner).toMatchObject({ corner: 3, spreadMs: aboutMs(520) });
});

it('draws no conclusions from a single lap', async () => {
  const { session } = await simulateSession();

  expect(
    await sessionInsights({ ...session, laps: session.laps.slice(0, 1) }, neverPause),
  ).toMatchObject({
    debrief: { findings: [] },
    possibleLap: null,
    mostVariedCorner: null,
  });
});

describe('an out-lap that was marked valid by hand', () => {
  it('is left out', async () => {
    const { session } = await simulateSession();
    const [samples] = await simulateLaps();
    const laps = [{ number: 0, samples }, ...session.laps];

    expect(await sessionInsights({ ...session, laps }, neverPause)).toEqual(
      await sessionInsights(session, neverPause),
    );
  });

  it('is refused with a reason when it is the only lap', async () => {
    const { session } = await simulateSession();
    const [samples] = await simulateLaps();

    await expect(
      sessionInsights({ ...session, laps: [{ number: 0, samples }] }, neverPause),
    ).rejects.toThrow('No valid lap');
  });
});

describe('the spread of lap times', () => {
  it('is their range and standard deviation', () => {
    expect(lapSpread([52_000, 52_400, 52_200])).toEqual({ rangeMs: 400, deviationMs: 200 });
  });

  it('takes two laps', () => {
    expect(lapSpread([52_000])).toBeNull();
  });
});

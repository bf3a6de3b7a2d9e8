import { writeRaceBoboVbo, writeVbo } from '../../../../../dev/formatWriters/writeVbo';
import {
  fullLapTimesMs,
  LAP_TIMES_MS,
  read,
  run,
  runWithSpeedIn,
  textOf,
  topSpeedKmh,
} from '../../__tests__/files';

const text = textOf(writeVbo(run));
const { lat, lon, heading } = run.storedLine;
const withStart = (...degrees) =>
  text.replace(/Start .*/, `Start ${degrees.map((value) => value * 60).join(' ')} ¬ Start`);

it('reads a start line given as a point and the way to it', async () => {
  expect((await read(text)).storedLine).toEqual({
    lat: expect.closeTo(lat, 6),
    lon: expect.closeTo(lon, 6),
    heading: expect.closeTo(heading, 1),
  });
});

it('reads a start line given as the ends of a gate', async () => {
  const { storedLine } = await read(withStart(lat - 0.0001, -lon, lat + 0.0001, -lon));

  expect(storedLine).toEqual({
    lat: expect.closeTo(lat, 6),
    lon: expect.closeTo(lon, 6),
    heading: null,
  });
});

it('ignores a start line from another track', async () => {
  expect((await read(withStart(51, 1, 51.0001, 1))).storedLine).toBeNull();
});

it('takes the unit of speed from the header', async () => {
  const inKnots = textOf(writeVbo(runWithSpeedIn(1.852))).replace('velocity kmh', 'velocity knots');

  expect(topSpeedKmh(await read(inKnots))).toBeCloseTo(topSpeedKmh(run), 1);
});

it('prefers the date in the comments to that of the export', async () => {
  const exportedLater = text
    .replace('17/05/2026', '02/09/2026')
    .replace('[laptiming]', '[comments]\nUTC Date Started : 17/05/2026 09:30\n[laptiming]');

  expect((await read(exportedLater)).startedAt).toEqual(run.startedAt);
});

describe('doubled rows', () => {
  const raceBobo = textOf(writeRaceBoboVbo(run));

  it('mark no laps in another maker’s file', async () => {
    expect((await read(raceBobo.replace('Racebobo', 'RaceBox'))).loggerLaps).toEqual([]);
  });

  it('mark no lap away from the line', async () => {
    const doubledMidLap = raceBobo.replace(/^012 093135\.000 .*\n/m, '$&$&');

    expect(doubledMidLap).not.toBe(raceBobo);
    expect(fullLapTimesMs(await read(doubledMidLap))).toEqual(LAP_TIMES_MS);
  });

  it('can be a single row at the first crossing', async () => {
    const firstOnce = raceBobo.replace(/^(.*\n)\1/m, '$1');

    expect(firstOnce).not.toBe(raceBobo);
    expect(fullLapTimesMs(await read(firstOnce))).toEqual(LAP_TIMES_MS);
  });
});

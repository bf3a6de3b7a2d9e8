import fc from 'fast-check';
import { unzipSync } from 'fflate';
import { FORMAT_WRITERS } from '../../../../dev/formatWriters/formatWriters';
import { simulateRun } from '../../../../dev/simulator/simulateRun';
import { findLaps } from '../../laps/findLaps';
import { neverPause } from '../../pause';
import { read, rezip } from './files';

const run = simulateRun({ lapTimesMs: [52_310, 52_930], rateHz: 5 });
const SETTINGS = { seed: 20260517, numRuns: 40 };

/** Headers are a small part of a file, and where damage does most. */
const placeIn = (bytes) => fc.oneof(fc.nat(Math.min(400, bytes.length)), fc.nat(bytes.length));

const junk = fc.oneof(
  fc.uint8Array({ maxLength: 40 }),
  fc.nat(2000).map((length) => new Uint8Array(length)),
  fc.string({ unit: fc.constantFrom(...'",; \n-.e09') }).map((text) => Buffer.from(text)),
);

function damaged(bytes) {
  const splices = fc.array(fc.tuple(placeIn(bytes), fc.nat(60), junk), { maxLength: 8 });
  return fc
    .tuple(splices, fc.option(placeIn(bytes), { freq: 2 }))
    .map(([changes, cutAt]) =>
      changes
        .reduce(
          (file, [at, lost, added]) =>
            Buffer.concat([file.subarray(0, at), added, file.subarray(at + lost)]),
          bytes,
        )
        .subarray(0, cutAt ?? undefined),
    );
}

const rises = (timesMs) =>
  timesMs.every((timeMs, n) => (n === 0 ? timeMs >= 0 : timeMs > timesMs[n - 1]));

function expectSound({ durationMs, gps, channels, loggerLaps }) {
  for (const { timeMs, lat, lon, speedKmh, courseDeg, values } of [
    ...channels,
    ...(gps ? [gps] : []),
  ]) {
    expect(rises(timeMs)).toBe(true);
    for (const column of [lat, lon, speedKmh, courseDeg, values].filter(Boolean)) {
      expect(column.filter(Number.isFinite)).toHaveLength(timeMs.length);
    }
  }
  const isInside = ({ startMs, timeMs }) =>
    startMs >= 0 && timeMs > 0 && startMs + timeMs <= durationMs;
  expect(loggerLaps.every(isInside)).toBe(true);
}

async function endsInLapsOrRefusal(bytes) {
  const outcome = await read(bytes).catch((error) => error);
  if ('message' in outcome) {
    expect(outcome).toMatchObject({ kind: 'invalid', message: expect.stringMatching(/\.$/) });
  } else {
    expectSound(outcome);
    const { laps } = await findLaps(outcome, {}, neverPause);
    expect(laps.every(({ timeMs }) => Number.isInteger(timeMs))).toBe(true);
  }
}

it.each(Object.entries(FORMAT_WRITERS))(
  'ends in laps or a refusal when %s is cut and damaged',
  async (_, write) => {
    await fc.assert(fc.asyncProperty(damaged(write(run)), endsInLapsOrRefusal), SETTINGS);
  },
);

it.each(['Alfano zip', 'RaceChrono RCZ'])(
  'ends in laps or a refusal when a member of %s is damaged',
  async (format) => {
    const zip = FORMAT_WRITERS[format](run);
    const withDamagedMember = ([name, bytes]) =>
      damaged(bytes).map((content) => rezip(zip, (members) => [...members, [name, content]]));
    const zips = fc.oneof(...Object.entries(unzipSync(zip)).map(withDamagedMember));

    await fc.assert(fc.asyncProperty(zips, endsInLapsOrRefusal), SETTINGS);
  },
);

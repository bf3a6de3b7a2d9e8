import { range } from 'd3-array';
import { writeXrk } from '../../../../../dev/formatWriters/writeXrk';
import { writeXrz } from '../../../../../dev/formatWriters/writeXrz';
import {
  burstRecord,
  channelRecord,
  f32,
  gpsRecord,
  i32,
  joined,
  lapRecord,
  singleRecord,
  taggedRecord,
  u16,
} from '../../../../../dev/formatWriters/xrkRecords';
import {
  channelOf,
  fullLapTimesMs,
  LAP_TIMES_MS,
  lapKinds,
  read,
  run,
  valuesOf,
} from '../../__tests__/files';

const RPM = { number: 1, name: 'RPM', unit: 'rpm', periodMs: 50 };
const WATER = { number: 2, name: 'Water Temp', unit: '°C', periodMs: 50 };

const tableOf = (...channels) => taggedRecord('CNF', joined(...channels.map(channelRecord)));
const readXrk = (...records) => read(joined(tableOf(RPM, WATER), ...records.flat()));
const singles = (channel, samples) =>
  samples.map((sample, n) => singleRecord(1000 + 50 * n, channel, sample));

describe('samples', () => {
  it.each([
    [
      'half floats, without the infinite ones',
      20,
      [0x5380, 0x7c00, 0xc100, 0x0200],
      [60, -2.5, 2 ** -15],
    ],
    ['signed numbers', 4, [5, 0xfffb], [5, -5]],
    ['gears stored as characters', 15, [0x4e, 0x33, 4], [0, 3, 4]],
  ])('can be %s', async (_, encoding, stored, values) => {
    const probe = { number: 3, name: 'Probe', unit: '', periodMs: 50, encoding, width: 4 };

    const recording = await readXrk(
      tableOf(probe),
      singles(
        3,
        stored.map((bits) => u16(bits, 0xffff)),
      ),
    );

    expect(valuesOf(recording, 'custom:probe')).toEqual(values);
  });

  it('count once where bursts overlap', async () => {
    const recording = await readXrk(
      burstRecord(1000, 1, [1, 2, 3]),
      burstRecord(1050, 1, [2, 3, 4]),
    );

    expect([...channelOf(recording, 'rpm').timeMs]).toEqual([0, 50, 100, 150]);
    expect(valuesOf(recording, 'rpm')).toEqual([1, 2, 3, 4]);
  });

  it('come from groups and from single records alike', async () => {
    const groupWithUnknownMember = taggedRecord('GRP', u16(0, 3, 1, 99, 2));
    const grouped = (clockMs, water) => joined('(G', i32(clockMs), u16(0), f32(9000, water), ')');

    const recording = await readXrk(
      groupWithUnknownMember,
      grouped(1000, 50),
      singleRecord(1050, 2, f32(51)),
      grouped(1100, 52),
    );

    expect(valuesOf(recording, 'water')).toEqual([50, 51, 52]);
  });

  it('come from an expansion module, whose other records are skipped', async () => {
    const expansion = (kind, body) =>
      joined('(c\0', u16(2 << 3), Uint8Array.of(0x84, kind), body, ')');

    const recording = await readXrk(
      expansion(6, joined(i32(1000), f32(50))),
      expansion(8, i32(1020, 7)),
      expansion(2, u16(7)),
      expansion(6, joined(i32(1050), f32(51))),
    );

    expect(valuesOf(recording, 'water')).toEqual([50, 51]);
  });

  it('stay with a channel that is renamed', async () => {
    const recording = await readXrk(
      singles(2, [f32(500), f32(510)]),
      tableOf({ ...WATER, name: 'Exhaust Temp' }),
    );

    expect(valuesOf(recording, 'exhaust')).toEqual([500, 510]);
  });

  it('go on after a record that was cut short', async () => {
    const [first, second, third] = singles(1, [f32(1), f32(2), f32(3)]);

    expect(valuesOf(await readXrk(first, second.subarray(0, 9), third), 'rpm')).toEqual([1, 3]);
  });
});

describe('GPS at 4 Hz', () => {
  const STEADY_MS = range(0, 10_000, 250);
  const fixAt = (timeMs, clockMs = 5000 + timeMs, start = run.startedAt) =>
    gpsRecord(clockMs, start.getTime() + timeMs, {
      lat: -22.5 + timeMs / 1e7,
      lon: -47.1,
      speedKmh: 40,
      courseDeg: 350,
    });
  const fixTimesMs = async (records) => [...(await readXrk(records)).gps.timeMs];

  it('is converted from Earth-centred coordinates', async () => {
    const { gps } = await readXrk(fixAt(0), fixAt(250));

    expect([gps.lat[0], gps.lon[0]]).toEqual([expect.closeTo(-22.5, 6), expect.closeTo(-47.1, 6)]);
    expect([gps.speedKmh[0], gps.courseDeg[0]]).toEqual([
      expect.closeTo(40, 1),
      expect.closeTo(350, 1),
    ]);
  });

  it('has its times rebuilt where the logger’s are corrupt', async () => {
    const records = STEADY_MS.map((timeMs) =>
      fixAt(timeMs, 5000 + timeMs + (timeMs > 6000 ? 65_536 : 0)),
    );

    expect(await fixTimesMs(records)).toEqual(STEADY_MS);
  });

  it('keeps to the laps’ clock when its first times are the corrupt ones', async () => {
    const outLap = lapRecord(1, { kind: 'out', startMs: 5000, timeMs: 10_000 });
    const records = STEADY_MS.map((timeMs) =>
      fixAt(timeMs, 5000 + timeMs + (timeMs < 4000 ? 65_536 : 0)),
    );

    expect(await fixTimesMs([outLap, ...records])).toEqual(STEADY_MS);
  });

  it('runs on into a new GPS week', async () => {
    const records = STEADY_MS.map((timeMs) =>
      fixAt(timeMs, 5000 + timeMs, new Date('2026-05-16T23:59:37Z')),
    );

    expect(await fixTimesMs(records)).toEqual(STEADY_MS);
  });

  it('leaves out a record of zeros, whatever its fix type', async () => {
    const zeros = taggedRecord('GPS', new Uint8Array(56).fill(250, 14, 15));

    expect(await fixTimesMs([zeros, fixAt(0), fixAt(250)])).toEqual([0, 250]);
  });
});

describe('laps', () => {
  const lap = (number, kind = 'full') =>
    lapRecord(number, { kind, startMs: number * 50_000, timeMs: 50_000 });
  const oldLap = (number, segment = 0) =>
    taggedRecord(
      'LAP',
      joined(
        u16(segment << 8, number),
        i32(segment ? 20_000 : 50_000, 0, 0, 49_990, 0, 0, (number + 1) * 50_000),
      ),
    );

  it('are read from the longer records of old loggers, without their splits', async () => {
    const recording = await readXrk(oldLap(1), oldLap(2, 1), oldLap(2), oldLap(3));

    expect(recording.loggerLaps).toEqual([
      { kind: 'out', startMs: 0, timeMs: 50_000 },
      { kind: 'full', startMs: 50_000, timeMs: 50_000 },
      { kind: 'in', startMs: 100_000, timeMs: 50_000 },
    ]);
  });

  it('end in a full lap when an old logger’s samples go on after it', async () => {
    expect(lapKinds(await readXrk(oldLap(1), oldLap(2), burstRecord(170_000, 1, [1, 2])))).toEqual([
      'out',
      'full',
    ]);
  });

  it('count once when a record repeats', async () => {
    expect(lapKinds(await readXrk(lap(1, 'out'), lap(2), lap(2), lap(3, 'in')))).toEqual([
      'out',
      'full',
      'in',
    ]);
  });

  it('keep their time when one record is damaged', async () => {
    const damaged = lap(2).fill(9, 16, 18);

    expect(fullLapTimesMs(await readXrk(lap(1, 'out'), damaged, lap(3, 'in')))).toEqual([50_000]);
  });
});

it('takes the start line from the last track record', async () => {
  const track = taggedRecord('TRK ', joined(new Uint8Array(36), i32(455_000_000, -91_000_000)));

  expect((await read(joined(writeXrk(run), track))).storedLine).toEqual({
    lat: 45.5,
    lon: -9.1,
    heading: null,
  });
});

it('dates a run without GPS by the logger’s calendar', async () => {
  expect((await read(writeXrk({ ...run, gps: null }))).startedAt).toEqual(run.startedAt);
});

it('reads an XRZ that has padding after its end', async () => {
  expect(fullLapTimesMs(await read(joined(writeXrz(run), new Uint8Array(20_000_000))))).toEqual(
    LAP_TIMES_MS,
  );
});

import { range } from 'd3-array';
import { writePlainCsv } from '../../../../dev/formatWriters/writePlainCsv';
import {
  channelKeys,
  lapKinds,
  read,
  refusalOf,
  run,
  runWithSpeedIn,
  textOf,
  topSpeedKmh,
  valuesOf,
} from './files';

/** A kart going north at 40 km/h, with these columns added or replaced. */
function csvWith(columns) {
  const rows = range(Object.values(columns)[0].length);
  const all = {
    ...(Object.keys(columns).some((name) => name.startsWith('Time')) ? {} : { 'Time (s)': rows }),
    Latitude: rows.map((row) => (45 + row / 10_000).toFixed(4)),
    Longitude: rows.map(() => 9),
    ...columns,
  };
  return [
    Object.keys(all),
    ...rows.map((row) => Object.values(all).map((cells) => cells[row])),
  ].join('\n');
}

const fixTimesMs = async (columns) => [...(await read(csvWith(columns))).gps.timeMs];

describe('time', () => {
  it.each([
    ['Time (ms)', [5000, 6000, 7000]],
    ['Time_s', [5, 6, 7]],
    ['Timestamp', [1779010200, 1779010201, 1779010202]],
    ['Timestamp', [1779010200000, 1779010201000, 1779010202000]],
    ['Time', ['2026-05-17 09:30:00Z', '2026-05-17 09:30:01Z', '2026-05-17 09:30:02Z']],
    ['Time', ['2026-05-17 9:59:59Z', '2026-05-17 10:00:00Z', '2026-05-17 10:00:01Z']],
    ['Time', ['23:59:59.5', '0:00:00.5', '0:00:01.5']],
  ])('is read from %s as %j', async (heading, cells) => {
    expect(await fixTimesMs({ [heading]: cells })).toEqual([0, 1000, 2000]);
  });

  it('dates the run when it is Unix time', async () => {
    const { startedAt } = await read(csvWith({ Time: [1779010200, 1779010201] }));

    expect(startedAt).toEqual(new Date('2026-05-17T09:30:00Z'));
  });

  it('loses only the one row when it leaps ahead', async () => {
    expect(await fixTimesMs({ 'Time (s)': [0, 1, 900, 3, 4] })).toEqual([0, 1000, 3000, 4000]);
  });

  it('starts when the clock has been set', async () => {
    expect(await fixTimesMs({ 'Time (s)': [0, 0, 1779010200, 1779010201] })).toEqual([0, 1000]);
  });

  it('is refused without a unit', async () => {
    expect(await refusalOf(csvWith({ Time: [0, 100, 200] }))).toMatch('seconds or milliseconds');
  });

  it('is refused when it starts again', async () => {
    expect(await refusalOf(csvWith({ 'Time (s)': [...range(50), ...range(50)] }))).toMatch(
      'starts again',
    );
  });
});

describe('GPS', () => {
  it('leaves out fixes at 0, 0', async () => {
    expect(await fixTimesMs({ Latitude: [0, 45, 0, 45.0002], Longitude: [0, 9, 0, 9] })).toEqual([
      1000, 3000,
    ]);
  });

  it('leaves out a fix far off the path', async () => {
    expect(await fixTimesMs({ Longitude: [9, 9, 9.02, 9] })).toEqual([0, 1000, 3000]);
  });

  it('leaves out a fix without satellites', async () => {
    expect(await fixTimesMs({ Sats: [0, 9, 9] })).toEqual([1000, 2000]);
  });

  it('is absent when the position never changes', async () => {
    expect((await read(csvWith({ Latitude: [45, 45, 45], RPM: [1, 2, 3] }))).gps).toBeNull();
  });

  it('takes speed from the path when there is no column for it', async () => {
    expect(topSpeedKmh(await read(csvWith({ RPM: [1, 2, 3] })))).toBeCloseTo(40, 0);
  });

  it.each([
    ['mph', 1.609344],
    ['m/s', 3.6],
    ['knots', 1.852],
  ])('converts speed from %s', async (unit, kmhPerUnit) => {
    const text = textOf(writePlainCsv(runWithSpeedIn(kmhPerUnit))).replace('km/h', unit);

    expect(topSpeedKmh(await read(text))).toBeCloseTo(topSpeedKmh(run), 1);
  });

  it.each([
    [{ Latitude: [4503.12, 4503.13] }, 'aren’t degrees'],
    [{ Latitude: ['45.01N', '45.02N'] }, '“45.01N” in the Latitude column'],
    [{ 'Speed (ft/s)': [30, 31] }, '“ft/s”'],
  ])('is refused as %j', async (columns, cause) => {
    expect(await refusalOf(csvWith(columns))).toMatch(cause);
  });
});

describe('sensors', () => {
  it('are converted from °F', async () => {
    expect(valuesOf(await read(csvWith({ 'Water Temp (°F)': [122, 140] })), 'water')).toEqual([
      50, 60,
    ]);
  });

  it('keep a degree sign that Excel saved in its own encoding', async () => {
    const bytes = Buffer.from(csvWith({ 'EGT (°F)': [932, 1112] }), 'latin1');

    expect(valuesOf(await read(bytes), 'exhaust')).toEqual([500, 600]);
  });

  it('have no sample where a cell is empty or no number', async () => {
    const recording = await read(csvWith({ RPM: [9000, '', ' ', 'n/a', 'Infinity', 0] }));

    expect(valuesOf(recording, 'rpm')).toEqual([9000, 0]);
  });

  it('have 8,198 as rpm also beside decimal commas', async () => {
    const text = 'Time (s);Lat;Lon;RPM\n0;45,0001;9;8,198\n1;45,0002;9;12,000\n2;45,0003;9;950\n';

    expect(valuesOf(await read(text), 'rpm')).toEqual([8198, 12_000, 950]);
  });

  it('keep their own name and unit when the app doesn’t know them', async () => {
    const { channels } = await read(csvWith({ 'fuel_flow [l/h]': [3, 4] }));

    expect(channels).toMatchObject([{ key: 'custom:fuelflow', name: 'Fuel flow', unit: 'l/h' }]);
  });

  it('give the app’s key to the first live one of a kind', async () => {
    const recording = await read(
      csvWith({ 'Water 1 (C)': [0, 0], 'Water 2 (C)': [50, 50], 'Water 3 (C)': [40, 41] }),
    );

    expect(channelKeys(recording)).toEqual(['water', 'custom:water3']);
  });

  it('don’t include clocks, alarms, or what the app works out from GPS', async () => {
    const columns = {
      'Master Clk': [1, 2],
      'WAT Alarm_1': [0, 1],
      'Lateral G (g)': [1, 2],
      'Distance (m)': [0, 11],
    };

    expect(channelKeys(await read(csvWith(columns)))).toEqual([]);
  });
});

describe('lap numbers', () => {
  it('make no full lap of a stop in the pits', async () => {
    const recording = await read(csvWith({ Lap: [0, 0, 1, 1, 0, 0, 2, 2, 0, 0] }));

    expect(lapKinds(recording)).toEqual(['out', 'full', 'out', 'full', 'in']);
  });

  it('make no crossing of one damaged cell', async () => {
    expect(lapKinds(await read(csvWith({ Lap: ['?', 0, 0, 1, 1, 7, 1, 0, 0] })))).toEqual([
      'out',
      'full',
      'in',
    ]);
  });
});

it('reads a Dove log, past the summary above its names', async () => {
  const summary =
    'datetime,driver,best_lap_ms\n2026-05-17 09:45:00,Driver,52310\nlaps_ms\n52310\n\n';
  const log = csvWith({ Timestamp: [1779010200000, 1779010201000], speed_mph: [25, 25] });

  expect(topSpeedKmh(await read(summary + log))).toBeCloseTo(40.2, 1);
});

it('names a missing column', async () => {
  expect(await refusalOf('Time (s),Latitude\n0,45\n')).toMatch('no “Longitude” column');
});

it('refuses decimal commas between commas', async () => {
  expect(await refusalOf('Time (s),Latitude,Longitude\n0,1,45,1,9,1\n0,2,45,2,9,1\n')).toMatch(
    'semicolons',
  );
});

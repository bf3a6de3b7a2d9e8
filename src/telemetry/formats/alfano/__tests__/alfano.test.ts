import { max, range } from 'd3-array';
import { writeAlfanoCsv, writeAlfanoZip } from '../../../../../dev/formatWriters/writeAlfano';
import {
  fullLapTimesMs,
  LAP_TIMES_MS,
  lapKinds,
  read,
  refusalOf,
  rezip,
  run,
  runWithSpeedIn,
  textOf,
  topSpeedKmh,
  valuesOf,
} from '../../__tests__/files';

describe('a zip', () => {
  const zip = writeAlfanoZip(run);
  const without = (prefix) =>
    rezip(zip, (members) => members.filter(([name]) => !name.startsWith(prefix)));

  it('starts on the line, and ends with the lap that the summary doesn’t list', async () => {
    expect(lapKinds(await read(zip))).toEqual(['full', 'full', 'full', 'in']);
  });

  it('gives its start line', async () => {
    expect((await read(zip)).storedLine).toEqual(run.storedLine);
  });

  it('has temperatures in tenths of a degree', async () => {
    expect(max(valuesOf(await read(zip), 'temperature1'))).toBeCloseTo(
      max(valuesOf(run, 'water')),
      0,
    );
  });

  it('keeps the time of a lap whose file is missing, and gives it no fixes', async () => {
    const recording = await read(without('LAP_2_'));

    expect(fullLapTimesMs(recording)).toEqual(LAP_TIMES_MS);
    expect(
      recording.gps.timeMs.filter((timeMs) => timeMs > 52_310 && timeMs < 105_240),
    ).toHaveLength(0);
  });

  it('is read after being zipped again inside a folder', async () => {
    const inFolder = rezip(zip, (members) =>
      members.map(([name, bytes]) => [`Heat 2/${name}`, bytes]),
    );

    expect(fullLapTimesMs(await read(inFolder))).toEqual(LAP_TIMES_MS);
  });

  it('is refused without its summary', async () => {
    expect(await refusalOf(without('SN'))).toMatch('lacks the summary');
  });
});

describe('an Excel CSV', () => {
  const METRES_PER_DEGREE = 111_195;

  /** One lap, due north at 20 m/s, from rows of the time that is written and the metres covered. */
  function lapOf(timeS, rows) {
    const lines = rows.map(
      ([labelS, metres], n) =>
        `${n === 0 ? `1;${timeS}` : ';'};${labelS};${9000 + n};72;1.5;${45 + metres / METRES_PER_DEGREE};9`,
    );
    return ['Lap;Time Lap;Time;RPM;Speed GPS;Orientation;Lat.;Lon.', ...lines].join('\n');
  }
  const at100Hz = lapOf(
    0.3,
    range(30).map((n) => [n / 100, n / 5]),
  );

  it('takes its date from the file’s name', async () => {
    const { startedAt } = await read(writeAlfanoCsv(run), 'Excel_SN1001_170526_09H30_Driver.csv');

    expect(startedAt).toEqual(new Date(2026, 4, 17, 9, 30));
  });

  it('has no date once it is renamed', async () => {
    expect((await read(writeAlfanoCsv(run), 'heat 2.csv')).startedAt).toBeNull();
  });

  it('can be in mph', async () => {
    expect(topSpeedKmh(await read(writeAlfanoCsv(runWithSpeedIn(1.609344))))).toBeCloseTo(
      topSpeedKmh(run),
      0,
    );
  });

  it('can have its course in hundredths of a degree', async () => {
    const [fromCsv, fromZip] = await Promise.all([
      read(writeAlfanoCsv(run)),
      read(writeAlfanoZip(run)),
    ]);

    expect(fromCsv.gps.courseDeg[100]).toBeCloseTo(fromZip.gps.courseDeg[100]);
  });

  it('can have its course in degrees', async () => {
    expect((await read(at100Hz)).gps.courseDeg[0]).toBe(1.5);
  });

  it('keeps every RPM but only the real fixes at 100 Hz', async () => {
    const recording = await read(at100Hz);

    expect(valuesOf(recording, 'rpm')).toHaveLength(30);
    expect([...recording.gps.timeMs]).toEqual([0, 100, 200]);
  });

  it('starts no lap at a stray number in the Lap column', async () => {
    const damaged = textOf(writeAlfanoCsv(run)).replace('\n;;20;', '\n7;;20;');

    expect(damaged).toContain('7;;20;');
    expect(fullLapTimesMs(await read(damaged))).toEqual(LAP_TIMES_MS);
  });

  it('times the steps beside a made-up fix by the way covered', async () => {
    const metres = [0, 1, ...range(2, 60, 2)];

    const { gps } = await read(
      lapOf(
        3,
        metres.map((covered, row) => [row / 10, covered]),
      ),
    );

    expect([...gps.timeMs.subarray(0, 5)]).toEqual([0, 50, 100, 200, 300]);
  });

  it('times the step to a lap’s last row by the way covered', async () => {
    const metres = [...range(0, 60, 2), 66];

    const { gps } = await read(
      lapOf(
        3.3,
        metres.map((covered, row) => [row / 10, covered]),
      ),
    );

    expect([...gps.timeMs.subarray(-2)]).toEqual([2900, 3300]);
  });
});

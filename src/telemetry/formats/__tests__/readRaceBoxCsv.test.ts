import { writeRaceBoxCsv } from '../../../../dev/formatWriters/writeRaceBoxCsv';
import {
  fullLapTimesMs,
  LAP_TIMES_MS,
  read,
  refusalOf,
  run,
  runWithSpeedIn,
  textOf,
  topSpeedKmh,
} from './files';

const text = textOf(writeRaceBoxCsv(run));

it.each([
  ['mph', 1.609344],
  ['m/s', 3.6],
])('sees from the path that speed is in %s', async (_, kmhPerUnit) => {
  const recording = await read(writeRaceBoxCsv(runWithSpeedIn(kmhPerUnit)));

  expect(topSpeedKmh(recording)).toBeCloseTo(topSpeedKmh(run), 1);
});

it('refuses a speed that fits the path in no unit', async () => {
  expect(await refusalOf(writeRaceBoxCsv(runWithSpeedIn(10)))).toMatch('has no unit');
});

it('times laps to the nearest row without the rows that list them', async () => {
  const recording = await read(text.slice(text.indexOf('Record')));

  const errorsMs = LAP_TIMES_MS.map((timeMs, n) => Math.abs(timeMs - fullLapTimesMs(recording)[n]));
  expect(Math.max(...errorsMs)).toBeLessThan(100);
});

it('takes the date from the top rows when time is in seconds', async () => {
  const inSeconds = text.replace(
    /^(\d+),([^,]+)/gm,
    (_, record, time) => `${record},${(new Date(time) - run.startedAt) / 1000}`,
  );

  const recording = await read(inSeconds);

  expect(recording.startedAt).toEqual(run.startedAt);
  expect(fullLapTimesMs(recording)).toEqual(LAP_TIMES_MS);
});

it('finds the listed times when the list begins with the out-lap', async () => {
  const withOutLap = text.replace('Lap 1,', 'Lap 0, 16.000\nLap 1,');

  expect(fullLapTimesMs(await read(withOutLap))).toEqual(LAP_TIMES_MS);
});

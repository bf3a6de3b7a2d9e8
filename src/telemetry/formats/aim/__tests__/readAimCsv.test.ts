import { fullLapTimesMs, lapKinds, read, topSpeedKmh, valuesOf } from '../../__tests__/files';

const RACE_STUDIO_2 = `"Format","AIM CSV File"
"User","Junior driver"
"Data Source","AIM Data Logger"
"Date","05/17/26"
"Time","09:30:15"
"Beacon Markers","20.5, 72.81, 90"

"Time","Distance","GPS_Speed","GPS_Latitude","GPS_Longitude","Water_Temp"
"Time","Distance","GPS_Speed","GPS_Latitude","GPS_Longitude","Water_Temp"
"sec","km","mph","deg","deg","°F"
"0","1","2","3","4","5"

0.0,0.000,25,45.00000,9.0,122
0.1,0.001,50,45.00001,9.0,140
`;

const withRow = (text, key, value) =>
  text.replace(new RegExp(`"${key}",.*`), `"${key}","${value}"`);

it('reads Race Studio 2’s header rows as no data', async () => {
  expect([...(await read(RACE_STUDIO_2)).gps.lat]).toEqual([45, 45.00001]);
});

it('converts by the units row', async () => {
  const recording = await read(RACE_STUDIO_2);

  expect(topSpeedKmh(recording)).toBeCloseTo(80.47);
  expect(valuesOf(recording, 'water')).toEqual([50, 60]);
});

it('keeps laps that the rows don’t reach, and ends the in-lap at the last marker', async () => {
  expect((await read(RACE_STUDIO_2)).loggerLaps).toEqual([
    { kind: 'out', startMs: 0, timeMs: 20_500 },
    { kind: 'full', startMs: 20_500, timeMs: 52_310 },
    { kind: 'in', startMs: 72_810, timeMs: 17_190 },
  ]);
});

it('takes the last marker as a crossing when rows go on after it', async () => {
  const recording = await read(`${RACE_STUDIO_2}99.9,1,25,45,9,140\n100,1,25,45,9,140\n`);

  expect(fullLapTimesMs(recording)).toEqual([52_310, 17_190]);
});

it('has no lap marks when the only marker is the end', async () => {
  expect(lapKinds(await read(withRow(RACE_STUDIO_2, 'Beacon Markers', '90')))).toEqual([]);
});

it.each([
  ['Sunday, May 17, 2026', '3:42 PM', new Date(2026, 4, 17, 15, 42)],
  ['17 May 2026', '9:05', new Date(2026, 4, 17, 9, 5)],
  ['17-May-26', '12:05:09 AM', new Date(2026, 4, 17, 0, 5, 9)],
  ['2026-05-07', '15:42', new Date(2026, 4, 7, 15, 42)],
  ['17.05.2026', '15.42', new Date(2026, 4, 17, 15, 42)],
  ['05/17/26', '15:42', new Date(2026, 4, 17, 15, 42)],
  ['05/07/2026', '15:42', null],
  ['domenica 17 maggio 2026', '15:42', null],
])('reads the date %s at %s as %p', async (day, time, startedAt) => {
  const text = withRow(withRow(RACE_STUDIO_2, 'Date', day), 'Time', time);

  expect((await read(text)).startedAt).toEqual(startedAt);
});

import {
  at,
  drive,
  fullTimesMs,
  LAP,
  lapThrough,
  STANDING_ON_LINE,
  START,
  withoutFixes,
} from './drives';

const BEFORE_LINE = { x: 0, y: -0.4 };

/** A lap that comes past the line a second time, `x` metres to its right. */
const lapWithNeighbour = (x) => [
  { x: 0, y: 100 },
  { x: 60, y: 100 },
  { x: 60, y: -60 },
  { x, y: -60 },
  { x, y: 60 },
  { x: 200, y: 60 },
  { x: 200, y: -100 },
  START,
];

it('makes no lap of standing on the line before the run', async () => {
  const recording = drive(STANDING_ON_LINE, { x: 0, y: 2, kmh: 6 }, LAP.slice(1), LAP, LAP);

  expect(await fullTimesMs(recording)).toEqual([40_000]);
});

it('makes no lap of parking on the line after the run', async () => {
  expect(await fullTimesMs(drive(START, LAP, LAP, BEFORE_LINE, STANDING_ON_LINE))).toEqual([
    40_000,
  ]);
});

it('counts a stop on the line as one crossing', async () => {
  const recording = drive(START, LAP, BEFORE_LINE, STANDING_ON_LINE, LAP.slice(1), LAP);

  expect(await fullTimesMs(recording)).toHaveLength(2);
});

it('makes no lap of spinning back over the line', async () => {
  const spin = [
    { x: 0, y: 12 },
    { x: 0, y: -12, kmh: 15 },
  ];

  expect(await fullTimesMs(drive(START, LAP, spin, LAP.slice(1), LAP))).toHaveLength(2);
});

it('makes no lap of passing the line in the pit lane', async () => {
  const recording = drive(START, LAP, LAP, lapThrough({ x: -9, kmh: 30 }));

  expect(await fullTimesMs(recording)).toEqual([40_000]);
});

it('keeps to the track when the line’s point is nearer to the pit lane', async () => {
  const recording = drive(START, LAP, LAP, lapThrough({ x: -9, kmh: 30 }));
  const storedLine = { ...at(-6, 0), heading: 0 };

  expect(await fullTimesMs({ ...recording, storedLine })).toEqual([40_000]);
});

it('counts a lap that crosses wide at full speed', async () => {
  expect(await fullTimesMs(drive(START, LAP, lapThrough({ x: 8 }), LAP))).toHaveLength(2);
});

it('counts a last lap that crosses wide on its way to the pit entry', async () => {
  const toThePits = [
    { x: -8, y: -60 },
    { x: -8, y: 60 },
    { x: -40, y: 80, kmh: 20 },
  ];

  expect(await fullTimesMs(drive(START, LAP, LAP, toThePits))).toHaveLength(2);
});

it('makes no lap of a neighbouring straight that runs the same way', async () => {
  const lap = lapWithNeighbour(10);

  expect(await fullTimesMs(drive(START, lap, lap, lap))).toEqual([57_000, 57_000]);
});

it('makes no lap of a neighbouring straight that runs the other way', async () => {
  const lap = [{ x: 0, y: 100 }, { x: 10, y: 100 }, { x: 10, y: -100 }, START];

  expect(await fullTimesMs(drive(START, lap, lap, lap))).toEqual([21_000, 21_000]);
});

it('makes no lap of a stray fix beyond the line', async () => {
  const recording = drive(START, LAP, LAP);
  recording.gps.lat[430] = at(0, 5).lat;

  expect(await fullTimesMs(recording)).toEqual([40_000]);
});

it('doesn’t guess the time of a crossing in a GPS gap', async () => {
  const recording = withoutFixes(drive(START, LAP, LAP, LAP, LAP), 43_000, 47_000);

  expect(await fullTimesMs(recording)).toEqual([80_000, 40_000]);
});

it('keeps the last lap of a recording that ends just past the line', async () => {
  expect(await fullTimesMs(drive(START, LAP, { x: 0, y: 4 }))).toEqual([40_000]);
});

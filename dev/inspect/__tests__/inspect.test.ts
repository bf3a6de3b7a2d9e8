import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { writeXrk } from '../../formatWriters/writeXrk';
import { simulateRun } from '../../simulator/simulateRun';
import { inspect } from '../inspect';

const folder = mkdtempSync(join(tmpdir(), 'kerbline-inspect-'));
afterAll(() => rmSync(folder, { recursive: true }));

function fileOf(name, bytes) {
  writeFileSync(join(folder, name), bytes);
  return join(folder, name);
}

const recording = simulateRun({
  lapTimesMs: [52_310, 52_900],
  losses: [{ lap: 2, atM: 400, lossMs: 590 }],
});
const run = fileOf('run.xrk', writeXrk(recording));
const compare = (file, lap) =>
  inspect([file, '--lap', lap, '--reference', run, '--reference-lap', '1']);

it('reports a recording’s format, circuit and laps', async () => {
  expect(await inspect([run])).toMatchObject({
    format: 'AiM XRK',
    circuit: expect.stringContaining('7 Laghi'),
    channels: expect.arrayContaining(['speed', 'rpm']),
    laps: [
      { number: 0, kind: 'out', valid: false },
      { number: 1, kind: 'full', timeMs: 52_310, valid: true },
      { number: 2, kind: 'full', timeMs: 52_900, valid: true },
      { number: 3, kind: 'in', valid: false },
    ],
  });
});

it('ignores a wrong lap mark when asked to time by GPS', async () => {
  const [out, first, second, last] = recording.loggerLaps;
  const loggerLaps = [
    out,
    { ...first, timeMs: 53_310 },
    { ...second, startMs: second.startMs + 1000, timeMs: 51_900 },
    last,
  ];

  const { laps } = await inspect([
    fileOf('marks.xrk', writeXrk({ ...recording, loggerLaps })),
    '--gps-laps',
  ]);

  expect(laps[1].timeMs).toBeCloseTo(52_310, -2);
});

it('compares a lap with a reference lap', async () => {
  const { deltaMs, corners, debrief } = await compare(run, '2');

  expect(deltaMs.at(-1)).toBe(590);
  expect(debrief[0].corner).toBe(corners.find(({ toM }) => toM > 400).n);
});

describe('it refuses', () => {
  it('a missing file', async () => {
    await expect(inspect([join(folder, 'missing.xrk')])).rejects.toThrow('no readable file');
  });

  it('an empty file, in the app’s own words', async () => {
    await expect(inspect([fileOf('empty.xrk', '')])).rejects.toThrow('This file is empty.');
  });

  it('a lap that the file doesn’t have', async () => {
    await expect(compare(run, '9')).rejects.toThrow('run.xrk has no lap 9.');
  });

  it('laps of different layouts', async () => {
    const reversed = fileOf(
      'reversed.xrk',
      writeXrk(simulateRun({ lapTimesMs: [52_000], reversed: true })),
    );

    await expect(compare(reversed, '1')).rejects.toThrow('different layouts');
  });

  it.each([[[]], [['run.xrk', '--fast']]])('the arguments %j with its usage', async (args) => {
    await expect(inspect(args)).rejects.toThrow('Usage:');
  });
});

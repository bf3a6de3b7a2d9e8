import { greatest, least, median } from 'd3-array';
import type { Position } from '../../../../domain/records/circuit';
import { distanceBetweenM } from '../../geo';
import { inSlices, type Pause } from '../../pause';
import { spreadRows } from '../arrays';
import type { Log } from '../tables/readLog';

/** About half the width of a track, and some GPS error. */
const ON_THE_LINE_M = 15;
/** Odd rows this close together belong to one pass of the line. */
const ONE_PASS_MS = 5000;
/** With more odd rows than this share, the file has no steady rhythm to stand out from. */
const MAX_ODD_SHARE = 0.05;
const ROWS_TO_FIND_LINE = 30;

interface OddRow extends Position {
  clockMs: number;
  isDoubled: boolean;
  /** Whether it falls between two of the logger's regular rows. */
  isOffBeat: boolean;
}

async function oddRows({ clockMs, lat, lon }: Log, pause: Pause): Promise<OddRow[]> {
  const stepsMs = spreadRows(clockMs.length - 1).map((row) => clockMs[row + 1] - clockMs[row]);
  const beatMs = median(stepsMs);
  if (!lat || !lon || !beatMs) return [];

  const odd: OddRow[] = [];
  await inSlices(clockMs.length, pause, (from, to) => {
    for (let row = Math.max(1, from); row < to; row++) {
      const beforeMs = clockMs[row] - clockMs[row - 1];
      const afterMs = clockMs[row + 1] - clockMs[row];
      const isDoubled = afterMs === 0;
      const isOffBeat = beforeMs > 0 && beforeMs < beatMs && !(afterMs >= beatMs);
      if (isDoubled || isOffBeat)
        odd.push({ clockMs: clockMs[row], lat: lat[row], lon: lon[row], isDoubled, isOffBeat });
    }
  });
  return odd.length > clockMs.length * MAX_ODD_SHARE ? [] : odd;
}

function passesOf(rows: OddRow[]): OddRow[][] {
  const passes: OddRow[][] = [];
  for (const row of rows) {
    const pass = passes.at(-1);
    if (pass && row.clockMs - pass[0].clockMs < ONE_PASS_MS) pass.push(row);
    else passes.push([row]);
  }
  return passes;
}

/**
 * RaceBobo adds a row at each crossing of the line, mostly twice. Rows repeat elsewhere too, so
 * the line is the place where most of them gather. The times are on the file's clock.
 */
export async function raceBoboCrossingsMs(log: Log, pause: Pause): Promise<number[]> {
  const odd = await oddRows(log, pause);
  const near = (place: Position, rows: OddRow[]): OddRow[] =>
    rows.filter((row) => distanceBetweenM(row, place) < ON_THE_LINE_M);
  const doubled = odd.filter((row) => row.isDoubled && row.isOffBeat).slice(0, ROWS_TO_FIND_LINE);
  const line = greatest(doubled, (row) => near(row, doubled).length);
  if (!line) return [];

  return passesOf(near(line, odd)).flatMap((pass) => {
    const mark =
      pass.find((row) => row.isOffBeat) ?? least(pass, (row) => distanceBetweenM(row, line));
    return mark?.clockMs ?? [];
  });
}

import { bisectLeft, sum } from 'd3-array';
import type { SpeedUnit } from '../../../domain/records/personal';
import { joinBytes } from '../../lib/joinBytes';
import type { LapSamples } from '../../telemetry/laps/lapSamples';
import type { Pause } from '../../telemetry/pause';
import { encodeCsv, LINE_END } from './csv';
import type { ExportedLap } from './exportedLaps';
import { sampleColumns, type SampleColumn } from './sampleColumns';

/** The plain CSV's lap number for an out-lap or in-lap. */
const NO_LAP = 0;

/** A reader knows a crossing by a change of lap number, which takes two rows before it. */
const LEAD_IN_MS = [-2, -1];

/** A phone writes this many numbers in about five milliseconds. */
const VALUES_PER_SLICE = 4000;

interface Place {
  startMs: number;
  lapNumber: number;
}

/** A row without samples, which marks a crossing that the GPS didn't see. */
function bareLine({ startMs, lapNumber }: Place, columns: SampleColumn[]): string {
  return `${startMs / 1000},${lapNumber}${','.repeat(columns.length)}${LINE_END}`;
}

/** These rows hold only numbers, so they need no quoting. */
function* sampleLines(
  samples: LapSamples,
  rowCount: number,
  { startMs, lapNumber }: Place,
  columns: SampleColumn[],
): Generator<string> {
  const values = columns.map((column) => column.valuesIn(samples));
  const scales = columns.map(({ decimals }) => 10 ** decimals);
  const rowsPerSlice = Math.ceil(VALUES_PER_SLICE / columns.length);

  for (let from = 0; from < rowCount; from += rowsPerSlice) {
    const lines: string[] = [];
    for (let row = from; row < Math.min(rowCount, from + rowsPerSlice); row++) {
      const cells = values.map((all, n) => all && Math.round(all[row] * scales[n]) / scales[n]);
      const timeS = Math.round(startMs + samples.timeMs[row]) / 1000;
      lines.push(`${timeS},${lapNumber},${cells.join(',')}${LINE_END}`);
    }
    yield lines.join('');
  }
}

/** The laps end to end, a slice of rows at a time. */
function* runLines(laps: ExportedLap[], columns: SampleColumn[]): Generator<string> {
  if (laps.at(0)?.lap.kind === 'full')
    yield* LEAD_IN_MS.map((startMs) => bareLine({ startMs, lapNumber: NO_LAP }, columns));

  let startMs = 0;
  for (const { lap, samples } of laps) {
    const place = { startMs, lapNumber: lap.kind === 'full' ? lap.number : NO_LAP };
    if (samples?.timeMs[0] !== 0) yield bareLine(place, columns);
    // The row on the line is the next lap's first.
    if (samples)
      yield* sampleLines(samples, bisectLeft(samples.timeMs, lap.timeMs), place, columns);
    startMs += lap.timeMs;
  }
  yield bareLine({ startMs, lapNumber: NO_LAP }, columns);
}

/** A whole run in the plain CSV, which the app also reads. */
export async function samplesCsv(
  run: { startedAt: string; laps: ExportedLap[]; speedUnit: SpeedUnit },
  pause: Pause,
): Promise<Uint8Array> {
  const sampled = run.laps.flatMap(({ samples }) => samples ?? []);
  const columns = sampleColumns(sampled, run.speedUnit);
  const headings = ['Time (s)', 'Lap', ...columns.map(({ heading }) => heading)];
  const valueCount = sum(sampled, ({ timeMs }) => timeMs.length) * columns.length;
  const sliceCount = valueCount / VALUES_PER_SLICE + run.laps.length;

  const encoder = new TextEncoder();
  const parts = [encodeCsv([['Started', run.startedAt], headings])];
  for (const lines of runLines(run.laps, columns)) {
    parts.push(encoder.encode(lines));
    await pause(Math.min(1, parts.length / sliceCount));
  }
  return joinBytes(parts);
}

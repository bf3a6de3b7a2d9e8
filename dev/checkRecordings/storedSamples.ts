import { decodeLapSamples, encodeLapSamples } from '../../src/telemetry/laps/lapFile';
import type { FoundLaps } from '../../src/telemetry/laps/findLaps';
import type { LapSamples } from '../../src/telemetry/laps/lapSamples';
import { sampleLap } from '../../src/telemetry/laps/sampleLap';
import type { LapSpan, Recording } from '../../src/telemetry/recording';
import type { Outcome } from './expected';

function faultIn({ channels, ...gpsColumns }: LapSamples, lap: LapSpan): string | null {
  const { timeMs } = gpsColumns;
  const columns = [...Object.values(gpsColumns), ...channels.map(({ values }) => values)];
  if (!columns.every((values) => values.every(Number.isFinite))) return 'has a missing value';
  if (timeMs.some((rowMs, row) => rowMs <= timeMs[row - 1])) return 'has rows out of order';
  const isLineToLine = timeMs[0] === 0 && timeMs.at(-1) === lap.timeMs;
  return lap.kind !== 'full' || isLineToLine ? null : 'doesn’t run from line to line';
}

/** Stores each lap's samples and reads them back. */
export async function checkStoredSamples(
  recording: Recording,
  { laps }: FoundLaps,
): Promise<Outcome> {
  const faults: string[] = [];
  let storedCount = 0;
  for (const lap of laps) {
    const samples = await sampleLap(recording, lap);
    if (!samples) continue;
    const fault = faultIn(decodeLapSamples(await encodeLapSamples(samples)), lap);
    if (fault) faults.push(`the file of lap ${lap.number} ${fault}`);
    storedCount++;
  }
  return { summary: `samples for ${storedCount} of ${laps.length}`, faults };
}

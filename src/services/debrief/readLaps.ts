import type { Lap } from '../../../domain/records/session';
import { isFailure } from '../../lib/errors';
import type { LapSamples } from '../../telemetry/laps/lapSamples';
import type { Pause } from '../../telemetry/pause';

/** Enough to hide a slow network's round trips, and few enough to decode between two frames. */
const LAPS_AT_ONCE = 4;

export type ReadSamples = (sampleKey: string) => Promise<LapSamples>;

type SampledLap = Lap & { samples: LapSamples };

/** Null when the lap's file is damaged. It rejects when the file can't be fetched. */
export async function readLap({ sampleKey }: Lap, read: ReadSamples): Promise<LapSamples | null> {
  try {
    return sampleKey === null ? null : await read(sampleKey);
  } catch (error) {
    if (isFailure(error, 'invalid')) return null;
    throw error;
  }
}

/** Leaves out the laps whose files are damaged. */
export async function readLaps(
  laps: Lap[],
  read: ReadSamples,
  pause: Pause,
): Promise<SampledLap[]> {
  const sampled: SampledLap[] = [];
  for (let from = 0; from < laps.length; from += LAPS_AT_ONCE) {
    const batch = laps.slice(from, from + LAPS_AT_ONCE);
    const files = await Promise.all(batch.map((lap) => readLap(lap, read)));
    for (const [index, samples] of files.entries()) {
      if (samples) sampled.push({ ...batch[index], samples });
    }
    await pause(from / laps.length);
  }
  return sampled;
}

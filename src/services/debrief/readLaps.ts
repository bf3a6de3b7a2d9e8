import type { Lap } from '../../../domain/records/session';
import { isFailure } from '../../lib/errors';
import type { LapSamples } from '../../telemetry/laps/lapSamples';
import type { Pause } from '../../telemetry/pause';
import { readLap, type ReadSamples } from '../analysis/readLap';

/** Lap files are small, so fetching one is mostly waiting. More at once would queue, and time out. */
const FILES_AT_ONCE = 4;

export type SampledLap = Lap & { samples: LapSamples };

async function readUnlessDamaged(lap: Lap, read: ReadSamples): Promise<SampledLap | null> {
  try {
    return { ...lap, samples: await readLap(lap, read) };
  } catch (error) {
    if (isFailure(error, 'invalid')) return null;
    throw error;
  }
}

/** Leaves out the laps whose files are damaged. It rejects when one can't be fetched. */
export async function readLaps(
  laps: Lap[],
  read: ReadSamples,
  pause: Pause,
): Promise<SampledLap[]> {
  const sampled: SampledLap[] = [];
  for (let first = 0; first < laps.length; first += FILES_AT_ONCE) {
    const batch = laps.slice(first, first + FILES_AT_ONCE);
    const results = await Promise.all(batch.map((lap) => readUnlessDamaged(lap, read)));
    sampled.push(...results.filter((lap) => lap !== null));
    await pause(first / laps.length);
  }
  return sampled;
}

import type { Lap } from '../../../domain/records/session';
import { Failure, isFailure } from '../../lib/errors';
import type { LapSamples } from '../../telemetry/laps/lapSamples';
import type { Pause } from '../../telemetry/pause';

export type ReadSamples = (sampleKey: string) => Promise<LapSamples>;

export type SampledLap = Lap & { samples: LapSamples };

export async function readLap({ sampleKey }: Lap, read: ReadSamples): Promise<LapSamples> {
  if (sampleKey === null) throw new Failure('invalid', 'This lap has no GPS.');
  return read(sampleKey);
}

/** Leaves out the laps whose files are damaged. It rejects when one can't be fetched. */
export async function readLaps(
  laps: Lap[],
  read: ReadSamples,
  pause: Pause,
): Promise<SampledLap[]> {
  const sampled: SampledLap[] = [];
  for (const [index, lap] of laps.entries()) {
    try {
      sampled.push({ ...lap, samples: await readLap(lap, read) });
    } catch (error) {
      if (!isFailure(error, 'invalid')) throw error;
    }
    await pause(index / laps.length);
  }
  return sampled;
}

import type { Lap } from '../../../domain/records/session';
import { Failure } from '../../lib/errors';
import type { LapSamples } from '../../telemetry/laps/lapSamples';

const PART_LAP = 'This lap starts or ends in the pits, so it can’t be compared.';
const NO_SAMPLES = 'The logger has no GPS for this lap, so it can’t be charted.';

export type ReadSamples = (sampleKey: string) => Promise<LapSamples>;

export async function readLap({ kind, sampleKey }: Lap, read: ReadSamples): Promise<LapSamples> {
  if (kind !== 'full') throw new Failure('invalid', PART_LAP);
  if (sampleKey === null) throw new Failure('invalid', NO_SAMPLES);
  return read(sampleKey);
}

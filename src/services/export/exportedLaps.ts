import { decodeLapSamples } from '../../telemetry/laps/lapFile';
import type { LapSamples } from '../../telemetry/laps/lapSamples';
import type { Pause } from '../../telemetry/pause';
import type { RecordFiles } from '../files/recordFiles';
import type { LapLine } from '../sessionDetail/lapLines';

export interface ExportedLap extends LapLine {
  /** Missing for a lap without GPS. */
  samples?: LapSamples;
}

export async function withSamples(
  lines: LapLine[],
  files: RecordFiles,
  pause: Pause,
): Promise<ExportedLap[]> {
  const laps: ExportedLap[] = [];
  for (const line of lines) {
    const { sampleKey } = line.lap;
    const file = sampleKey === null ? undefined : await files.read(sampleKey);
    laps.push({ ...line, samples: file && decodeLapSamples(file) });
    await pause(laps.length / lines.length);
  }
  return laps;
}

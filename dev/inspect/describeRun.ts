import { max } from 'd3-array';
import { CHANNELS } from '../../src/telemetry/channels';
import type { Run } from './readRun';

const GPS_CHANNELS = [CHANNELS.speed, CHANNELS.lonG, CHANNELS.latG];

export function describeRun({ recording, circuit, laps }: Run, processingMs: number): object {
  const { format, startedAt, durationMs, gps, channels } = recording;
  const rpm = channels.find(({ key }) => key === CHANNELS.rpm.key);
  return {
    format,
    startedAt,
    durationMs,
    channels: [...(gps ? GPS_CHANNELS : []), ...channels].map(({ key }) => key),
    topSpeedKmh: max(gps?.speedKmh ?? []) ?? null,
    maxRpm: max(rpm?.values ?? []) ?? null,
    circuit: circuit?.name ?? null,
    processingMs,
    laps: laps.map(({ number, kind, timeMs, valid }) => ({ number, kind, timeMs, valid })),
  };
}

import { z } from 'zod';
import { neverPause, type Pause } from '../pause';
import { damagedLapFile, frame, unframe } from './lapFileFrame';
import type { LapSamples } from './lapSamples';
import { packColumn, scaleSchema, unpackColumn, type PackedColumn } from './packedColumn';

/** The columns that every file begins with, in their stored order. The channels' follow. */
const GPS_COLUMNS = [
  { field: 'timeMs', coarsestStep: 1 },
  { field: 'distanceM', coarsestStep: 0.05 },
  // At most 7 mm off in each direction.
  { field: 'lat', coarsestStep: 1.2e-7 },
  { field: 'lon', coarsestStep: 1.2e-7 },
  { field: 'speedKmh', coarsestStep: 0.01 },
  { field: 'lonG', coarsestStep: 0.001 },
  { field: 'latG', coarsestStep: 0.001 },
] as const;

const COARSEST_CHANNEL_STEP = 0.5;

const headerSchema = z
  .object({
    rows: z.int().positive(),
    scales: z.array(scaleSchema),
    channels: z.array(z.object({ key: z.string(), name: z.string(), unit: z.string() })),
  })
  .refine(({ scales, channels }) => scales.length === GPS_COLUMNS.length + channels.length);
type Header = z.infer<typeof headerSchema>;

export async function encodeLapSamples(
  samples: LapSamples,
  pause: Pause = neverPause,
): Promise<Uint8Array> {
  const columns = [
    ...GPS_COLUMNS.map(({ field, coarsestStep }) => ({ values: samples[field], coarsestStep })),
    ...samples.channels.map(({ values }) => ({ values, coarsestStep: COARSEST_CHANNEL_STEP })),
  ];
  const packed: PackedColumn[] = [];
  for (const { values, coarsestStep } of columns) {
    packed.push(packColumn(values, coarsestStep));
    await pause(packed.length / columns.length);
  }
  const header: Header = {
    rows: samples.timeMs.length,
    scales: packed.map(({ scale }) => scale),
    channels: samples.channels.map(({ key, name, unit }) => ({ key, name, unit })),
  };
  const columnBytes = packed.map(({ bytes }) => bytes);
  return frame(new TextEncoder().encode(JSON.stringify(header)), columnBytes);
}

function parseHeader(bytes: Uint8Array): Header {
  try {
    return headerSchema.parse(JSON.parse(new TextDecoder().decode(bytes)));
  } catch (error) {
    throw damagedLapFile(error);
  }
}

function unpackColumns({ rows, scales }: Header, bytes: Uint8Array): Float64Array[] {
  let end = 0;
  return scales.map((scale) => {
    const start = end;
    end += rows * scale.bytesPerValue;
    if (end > bytes.length) throw damagedLapFile();
    return unpackColumn({ scale, bytes: bytes.subarray(start, end) });
  });
}

/** Throws a `Failure` for a damaged file, or one from a later release. */
export function decodeLapSamples(bytes: Uint8Array): LapSamples {
  const parts = unframe(bytes);
  const header = parseHeader(parts.header);
  const columns = unpackColumns(header, parts.columns);
  const [timeMs, distanceM, lat, lon, speedKmh, lonG, latG, ...channelValues] = columns;
  return {
    timeMs,
    distanceM: new Float32Array(distanceM),
    lat,
    lon,
    speedKmh: new Float32Array(speedKmh),
    lonG: new Float32Array(lonG),
    latG: new Float32Array(latG),
    channels: header.channels.map((channel, index) => ({
      ...channel,
      values: new Float32Array(channelValues[index]),
    })),
  };
}

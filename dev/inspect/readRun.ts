import { readFile } from 'node:fs/promises';
import { basename } from 'node:path';
import { sort } from 'd3-array';
import type { Course } from '../../domain/records/circuit';
import { bundledCircuits } from '../../src/circuits/bundledCircuits';
import type { Circuit } from '../../src/circuits/circuit';
import { nearestCircuit } from '../../src/circuits/nearby';
import { Failure } from '../../src/lib/errors';
import { readRecording } from '../../src/telemetry/formats/readRecording';
import { centreOf } from '../../src/telemetry/laps/centreOf';
import type { JudgedLap } from '../../src/telemetry/laps/judgeLaps';
import { decodeLapSamples } from '../../src/telemetry/laps/lapFile';
import type { LapSamples } from '../../src/telemetry/laps/lapSamples';
import { neverPause } from '../../src/telemetry/pause';
import { processRun } from '../../src/telemetry/processRun';
import type { Recording } from '../../src/telemetry/recording';

export interface SampledLap extends JudgedLap {
  samples: LapSamples;
}

/** What a team's first import of a recording makes of it. */
export interface Run {
  fileName: string;
  recording: Recording;
  circuit: Circuit | null;
  laps: JudgedLap[];
  sampledLaps: SampledLap[];
  /** Those with samples, fastest first. */
  validLaps: SampledLap[];
  /** Null without a valid lap that has GPS. */
  course: Course | null;
}

export async function runOf(
  fileName: string,
  recording: Recording,
  ignoreLoggerLaps = false,
): Promise<Run> {
  const centre = centreOf(recording);
  const circuit = centre && nearestCircuit(bundledCircuits(), centre);
  const knownLine = circuit?.shape()?.startLine;
  const startLines = knownLine ? [knownLine] : [];
  const { laps, course } = await processRun(
    recording,
    { startLines, ignoreLoggerLaps },
    neverPause,
  );
  const sampledLaps = laps.flatMap(({ file, ...lap }) =>
    file ? [{ ...lap, samples: decodeLapSamples(file) }] : [],
  );
  const validLaps = sort(
    sampledLaps.filter(({ valid }) => valid),
    ({ timeMs }) => timeMs,
  );
  return { fileName, recording, circuit, laps, sampledLaps, validLaps, course };
}

export async function readRun(path: string, ignoreLoggerLaps = false): Promise<Run> {
  const bytes = await readFile(path).catch((cause: unknown) => {
    throw new Failure('storage', `There is no readable file at ${path}.`, { cause });
  });
  const name = basename(path);
  const recording = await readRecording({ name, bytes: new Uint8Array(bytes) }, neverPause);
  return runOf(name, recording, ignoreLoggerLaps);
}

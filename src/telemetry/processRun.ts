import { sort } from 'd3-array';
import type { Course } from '../../domain/records/circuit';
import { findLaps } from './laps/findLaps';
import type { JudgedLap } from './laps/judgeLaps';
import { decodeLapSamples, encodeLapSamples } from './laps/lapFile';
import type { LapSamples } from './laps/lapSamples';
import { sampleLap } from './laps/sampleLap';
import { courseOfRun, LAPS_TO_LEARN_FROM } from './layouts/courseOfRun';
import { stageOf, type Pause } from './pause';
import type { Recording } from './recording';

export interface ProcessedLap extends JudgedLap {
  /** Its samples as they are stored. Null when the GPS didn't follow the lap. */
  file: Uint8Array | null;
}

export interface ProcessedRun {
  laps: ProcessedLap[];
  /** Null without a valid lap that has GPS. */
  course: Course | null;
}

async function withFiles(
  recording: Recording,
  laps: JudgedLap[],
  pause: Pause,
): Promise<ProcessedLap[]> {
  const processed: ProcessedLap[] = [];
  for (const [index, lap] of laps.entries()) {
    const pauseInLap = stageOf(pause, index / laps.length, (index + 1) / laps.length);
    const samples = await sampleLap(recording, lap, stageOf(pauseInLap, 0, 0.5));
    const file = samples && (await encodeLapSamples(samples, stageOf(pauseInLap, 0.5, 1)));
    processed.push({ ...lap, file });
  }
  return processed;
}

async function fastestValid(laps: ProcessedLap[], pause: Pause): Promise<LapSamples[]> {
  const files = sort(laps, ({ timeMs }) => timeMs).flatMap(({ valid, file }) =>
    valid && file ? [file] : [],
  );
  const fastest: LapSamples[] = [];
  for (const file of files.slice(0, LAPS_TO_LEARN_FROM)) {
    await pause(fastest.length / LAPS_TO_LEARN_FROM);
    fastest.push(decodeLapSamples(file));
  }
  return fastest;
}

/** All that an import works out from a recording: its laps, their files and the course driven. */
export async function processRun(
  recording: Recording,
  lapOptions: Parameters<typeof findLaps>[1],
  pause: Pause,
): Promise<ProcessedRun> {
  const found = await findLaps(recording, lapOptions, stageOf(pause, 0, 0.2));
  const laps = await withFiles(recording, found.laps, stageOf(pause, 0.2, 0.8));
  const fastest = await fastestValid(laps, stageOf(pause, 0.8, 0.85));
  return { laps, course: await courseOfRun(fastest, found.startLine, stageOf(pause, 0.85, 1)) };
}

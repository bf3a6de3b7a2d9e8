import { least, median } from 'd3-array';
import { followsLap } from '../../src/telemetry/laps/coverage';
import { measureTrack } from '../../src/telemetry/laps/drivenTrack';
import { findLaps, type FoundLaps } from '../../src/telemetry/laps/findLaps';
import type { JudgedLap } from '../../src/telemetry/laps/judgeLaps';
import { neverPause } from '../../src/telemetry/pause';
import type { Recording } from '../../src/telemetry/recording';
import type { Outcome } from './expected';
import { bestMsOf, fullLapsOf } from './foundLaps';

const MOST_MEDIAN_ERROR_MS = 5;

/** Timed at another line, a real lap can join the better halves of two of the logger's. */
const LEAST_SHARE_OF_BEST = 0.99;

/** The laps that the path can show: they went round, and the fixes follow them. */
async function lapsOnPath({ gps }: Recording, found: FoundLaps): Promise<JudgedLap[]> {
  if (!gps) return [];
  const track = await measureTrack(gps, neverPause);
  return fullLapsOf(found).filter((lap) => lap.invalidReason !== 'cut' && followsLap(track, lap));
}

/** How far each of the logger's laps is from the same lap timed by GPS. */
export async function gpsTimingErrorsMs(recording: Recording, found: FoundLaps): Promise<number[]> {
  if (recording.loggerLaps.length === 0) return [];
  const retimed = fullLapsOf(await findLaps(recording, { ignoreLoggerLaps: true }, neverPause));
  return (await lapsOnPath(recording, found)).map((lap) => {
    const twin = least(retimed, ({ startMs }) => Math.abs(startMs - lap.startMs));
    return Math.abs((twin?.timeMs ?? 0) - lap.timeMs);
  });
}

export function checkGpsTiming(errorsMs: number[]): Outcome {
  const medianMs = median(errorsMs) ?? 0;
  return {
    summary: `${errorsMs.length} laps, median error ${medianMs} ms`,
    faults: medianMs <= MOST_MEDIAN_ERROR_MS ? [] : [`the limit is ${MOST_MEDIAN_ERROR_MS} ms`],
  };
}

/** With its marks and line taken out, a recording still has its laps, and no faster one. */
export async function checkPathAlone(recording: Recording, found: FoundLaps): Promise<Outcome> {
  const alone = await findLaps({ ...recording, loggerLaps: [], storedLine: null }, {}, neverPause);
  const count = (await lapsOnPath(recording, alone)).length;
  const wantedCount = (await lapsOnPath(recording, found)).length;
  const bestMs = bestMsOf(alone);
  const faults: string[] = [];
  if (Math.abs(count - wantedCount) > 1) {
    faults.push(`the path alone gives ${count} laps, not ${wantedCount}`);
  }
  if (bestMs !== undefined && bestMs < LEAST_SHARE_OF_BEST * (bestMsOf(found) ?? 0)) {
    faults.push(`the path alone invents a lap of ${bestMs} ms`);
  }
  return { summary: `path alone ${count} laps, best ${bestMs ?? 'none'}`, faults };
}

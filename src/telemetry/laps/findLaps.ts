import type { StartLine } from '../../../domain/records/circuit';
import { stageOf, type Pause } from '../pause';
import type { LapSpan, Recording } from '../recording';
import { endOfLapMs, followsLap } from './coverage';
import { lineDrivenAt } from './drivenLine';
import { measureTrack, type DrivenTrack } from './drivenTrack';
import { timeByGps } from './gpsLaps';
import { judgeLaps, type JudgedLap } from './judgeLaps';

/** Enough to even out GPS drift and overtaking. */
const LAPS_TO_PLACE_LINE = 15;

interface LapOptions {
  /** The circuit's known lines, one for each layout, the preferred one first. */
  startLines?: StartLine[];
  /** Time the laps by GPS, at the logger's line, even where the logger has timed them. */
  ignoreLoggerLaps?: boolean;
}

export interface FoundLaps {
  laps: JudgedLap[];
  /** Where the laps were timed, facing the way that they were driven. Null if no fix shows it. */
  startLine: StartLine | null;
}

/** The logger may have timed at a magnetic strip, so its marks say more than its stored line. */
function lineOfLoggerLaps(laps: JudgedLap[], track: DrivenTrack): StartLine | null {
  const marksMs = laps
    .filter((lap) => lap.kind === 'full' && lap.invalidReason !== 'cut' && followsLap(track, lap))
    .slice(0, LAPS_TO_PLACE_LINE)
    .flatMap((lap) => [lap.startMs, endOfLapMs(lap)]);
  return marksMs.length > 0 ? lineDrivenAt(track, marksMs) : null;
}

async function timeByLogger(
  spans: LapSpan[],
  track: DrivenTrack | null,
  pause: Pause,
): Promise<FoundLaps> {
  // A logger that never saw its line calls the whole recording an out-lap.
  const sawLine = spans.length > 1 || spans.at(0)?.kind === 'full';
  const laps = sawLine ? await judgeLaps(spans, track, pause) : [];
  return { laps, startLine: track && lineOfLoggerLaps(laps, track) };
}

/** The recording's laps: the logger's own where it timed any, or else those that its path shows. */
export async function findLaps(
  recording: Recording,
  { startLines = [], ignoreLoggerLaps = false }: LapOptions,
  pause: Pause,
): Promise<FoundLaps> {
  const track = recording.gps && (await measureTrack(recording.gps, stageOf(pause, 0, 0.4)));
  const byLogger = await timeByLogger(recording.loggerLaps, track, stageOf(pause, 0.4, 0.5));
  const loggerWillDo = !ignoreLoggerLaps && byLogger.laps.some(({ kind }) => kind === 'full');
  if (loggerWillDo) return byLogger;

  const lines = byLogger.startLine ? [byLogger.startLine, ...startLines] : startLines;
  // There is no telling how many lines will be tried, so progress rests meanwhile.
  const byGps = track && (await timeByGps(recording, track, lines, () => pause(0.5)));
  if (!byGps) return ignoreLoggerLaps ? { laps: [], startLine: null } : byLogger;

  const laps = await judgeLaps(byGps.spans, track, stageOf(pause, 0.5, 1));
  return { laps, startLine: byGps.startLine };
}

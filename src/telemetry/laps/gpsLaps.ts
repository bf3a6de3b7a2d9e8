import { greatest, sort } from 'd3-array';
import type { StartLine } from '../../../domain/records/circuit';
import { lapsBetween } from '../formats/cleaning/lapSpans';
import { closeLap } from '../layouts/closeLap';
import { loopOf } from '../layouts/course';
import { resampleLoop } from '../layouts/metrePath';
import { lineOnLongestStraight } from '../layouts/straights';
import type { Pause } from '../pause';
import type { LapSpan, Recording } from '../recording';
import { fixesOnTrack } from './centreOf';
import { coversLap, fixesOf } from './coverage';
import { findCrossings } from './crossings';
import { lineDrivenAt, lineThrough } from './drivenLine';
import type { DrivenTrack } from './drivenTrack';
import { lapMarksAmong } from './lapMarks';

/** The loop is looked for from several moments of the driving, as one may be in the pit lane. */
const TRIAL_SHARES = [0.5, 0.15, 0.85, 0.03];

/** A longer loop is a journey that came back to where it began. */
const LONGEST_LAP_MS = 15 * 60_000;

interface Timing {
  line: StartLine;
  marksMs: number[];
}

interface TimedLaps {
  spans: LapSpan[];
  startLine: StartLine;
}

async function timeAt(track: DrivenTrack, line: StartLine, pause: Pause): Promise<Timing> {
  const marks = lapMarksAmong(await findCrossings(track, line, pause), track);
  const heading = marks.at(0)?.backwards ? (line.heading + 180) % 360 : line.heading;
  return { line: { ...line, heading }, marksMs: marks.map(({ timeMs }) => timeMs) };
}

/** The timing at some point of the loop that the kart went round. */
async function findLoop(track: DrivenTrack, pause: Pause): Promise<Timing | undefined> {
  const fixes = fixesOnTrack(track);
  if (fixes.length === 0) return undefined;

  const trials: Timing[] = [];
  for (const share of TRIAL_SHARES) {
    const atMs = track.timeMs[fixes[Math.floor(share * fixes.length)]];
    trials.push(await timeAt(track, lineDrivenAt(track, [atMs]), pause));
  }
  return greatest(trials, ({ marksMs }) => marksMs.length);
}

/** A line on the longest straight of a middling lap, which has neither a cut nor a pit stop. */
function lineForLoop(track: DrivenTrack, { marksMs }: Timing): StartLine | null {
  const laps = lapsBetween(marksMs, Infinity).filter(
    (lap) => lap.kind === 'full' && lap.timeMs <= LONGEST_LAP_MS && coversLap(track, lap),
  );
  if (laps.length === 0) return null;

  const middling = sort(laps, ({ timeMs }) => timeMs)[Math.floor((laps.length - 1) / 2)];
  const { from, to } = fixesOf(track, middling);
  const loop = loopOf({ lat: track.lat.subarray(from, to), lon: track.lon.subarray(from, to) });
  return lineOnLongestStraight(resampleLoop(closeLap(loop)));
}

async function storedLineOf(
  { storedLine }: Recording,
  track: DrivenTrack,
  pause: Pause,
): Promise<StartLine | null> {
  if (!storedLine) return null;
  const { lat, lon, heading } = storedLine;
  return heading === null ? lineThrough(track, storedLine, pause) : { lat, lon, heading };
}

/** The timing at the first of the lines that lies on the loop, or else at a line of our own. */
async function timeAtBestLine(
  track: DrivenTrack,
  lines: StartLine[],
  pause: Pause,
): Promise<Timing | null> {
  const loop = await findLoop(track, pause);
  if (!loop) return null;

  let reversed: Timing | undefined;
  for (const line of lines) {
    const timing = await timeAt(track, line, pause);
    // Pit stops take some laps past a start line. A line that most laps miss is another layout's.
    if (timing.marksMs.length < Math.max(1, loop.marksMs.length / 2)) continue;
    if (timing.line.heading === line.heading) return timing;
    reversed ??= timing;
  }
  if (reversed) return reversed;

  const ownLine = lineForLoop(track, loop);
  return ownLine && timeAt(track, ownLine, pause);
}

/** The laps by the kart's path alone. Null when it never completes one. */
export async function timeByGps(
  recording: Recording,
  track: DrivenTrack,
  knownLines: StartLine[],
  pause: Pause,
): Promise<TimedLaps | null> {
  const storedLine = await storedLineOf(recording, track, pause);
  const lines = storedLine ? [storedLine, ...knownLines] : knownLines;
  const timing = await timeAtBestLine(track, lines, pause);
  if (!timing || timing.marksMs.length < 2) return null;

  const spans = lapsBetween(timing.marksMs, recording.durationMs);
  return { spans: spans.filter(({ timeMs }) => timeMs > 0), startLine: timing.line };
}

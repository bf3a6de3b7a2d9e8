import { max, median } from 'd3-array';
import { Failure } from '../../../lib/errors';
import { stageOf, type Pause } from '../../pause';
import type { Recording } from '../../recording';
import { checkChannelCount, checkDuration, checkLapCount } from '../limits';
import { goodFixes, isOnEarth, type RawFixes } from './goodFixes';
import { liveChannels, type RawSensor } from './liveChannels';
import { endOf } from './timeline';

/** A date outside these years is from a clock that was never set. */
const FIRST_YEAR = 2001;
const LAST_YEAR = 2079;

/** What a reader finds in a file, with times counted from the start of the recording. */
export interface RawRecording extends Pick<
  Recording,
  'format' | 'startedAt' | 'loggerLaps' | 'storedLine'
> {
  fixes: RawFixes | null;
  sensors: RawSensor[];
}

function isBelievable(date: Date): boolean {
  return date.getFullYear() >= FIRST_YEAR && date.getFullYear() <= LAST_YEAR;
}

export function nothingRecorded(): Failure {
  return new Failure(
    'invalid',
    'This recording holds no laps and no samples. It may have been cut short: download or export it again.',
  );
}

/** The last step of every reader, which makes good the promises of `Recording`. */
export async function cleanRecording(raw: RawRecording, pause: Pause): Promise<Recording> {
  const { format, startedAt, storedLine } = raw;
  checkChannelCount(raw.sensors.length);
  checkLapCount(raw.loggerLaps.length);
  const loggerLaps = raw.loggerLaps.filter((lap) => lap.startMs >= 0 && lap.timeMs > 0);
  const gps = raw.fixes && (await goodFixes(raw.fixes, stageOf(pause, 0, 0.3)));
  const channels = await liveChannels(raw.sensors, stageOf(pause, 0.3, 1));
  if (!gps && channels.length === 0 && loggerLaps.length === 0) throw nothingRecorded();

  const lapsEndMs = max(loggerLaps, (lap) => lap.startMs + lap.timeMs) ?? 0;
  const channelsEndMs = median(channels, endOf) ?? 0;
  const durationMs = Math.round(Math.max(lapsEndMs, channelsEndMs, gps ? endOf(gps) : 0));
  checkDuration(durationMs);

  return {
    format,
    startedAt: startedAt && isBelievable(startedAt) ? startedAt : null,
    durationMs,
    gps,
    channels,
    loggerLaps,
    storedLine: storedLine && isOnEarth(storedLine) ? storedLine : null,
  };
}

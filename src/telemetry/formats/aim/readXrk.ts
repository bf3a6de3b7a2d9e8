import { median, min } from 'd3-array';
import { stageOf, type Pause } from '../../pause';
import type { Recording } from '../../recording';
import { cleanRecording } from '../cleaning/cleanRecording';
import { timelineOf } from '../cleaning/timeline';
import { localDate } from '../dates';
import { scanXrk } from './scanXrk';
import { xrkGps } from './xrkGps';
import { payloadsOf, textOf, type XrkIndex } from './xrkIndex';
import { xrkLaps } from './xrkLaps';
import { recordClockMs, toRawSensor, xrkSensors } from './xrkSensors';

const TRACK_BYTES = 44;
export const TRACK_UNITS_PER_DEGREE = 1e7;

export function isXrk(bytes: Uint8Array): boolean {
  return String.fromCharCode(...bytes.subarray(0, 5)) === '<hCNF';
}

/** Earlier track records can be blank, or of another track. */
function storedLineOf(index: XrkIndex): Recording['storedLine'] {
  const track = payloadsOf(index, 'TRK').at(-1);
  if (!track || track.length < TRACK_BYTES) return null;
  return {
    lat: index.view.getInt32(track.at + 36, true) / TRACK_UNITS_PER_DEGREE,
    lon: index.view.getInt32(track.at + 40, true) / TRACK_UNITS_PER_DEGREE,
    heading: null,
  };
}

/** The logger's own calendar, which is set by hand and can be an hour out. */
function dateOnDash(index: XrkIndex): Date | null {
  const [day] = payloadsOf(index, 'TMD');
  const [time] = payloadsOf(index, 'TMT');
  if (!day || !time) return null;
  return localDate(`${textOf(index, day)} ${textOf(index, time)}`, 'M/d/yyyy H:m:s');
}

export async function readXrk(
  bytes: Uint8Array,
  format: 'AiM XRK' | 'AiM XRZ',
  pause: Pause,
): Promise<Recording> {
  const index = await scanXrk(bytes, stageOf(pause, 0, 0.4));
  const gps = await xrkGps(index, stageOf(pause, 0.4, 0.5));
  const sensors = xrkSensors(index);

  const firstSampleMs = median(sensors, ({ recordsAt }) => recordClockMs(index, recordsAt[0]));
  const lastSampleMs = median(sensors, ({ recordsAt }) =>
    recordClockMs(index, recordsAt[recordsAt.length - 1]),
  );
  const laps = xrkLaps(index, lastSampleMs ?? gps?.clockMs.at(-1) ?? 0);
  const outLapStartMs = laps[0]?.kind === 'out' ? laps[0].startMs : undefined;
  const zeroMs =
    outLapStartMs ?? min([laps[0]?.startMs, firstSampleMs, gps?.clockMs[0]], (ms) => ms) ?? 0;

  const gpsTimeline = gps && (await timelineOf(gps.clockMs, stageOf(pause, 0.5, 0.5), zeroMs));
  const raw = {
    format,
    startedAt: gps ? new Date(gps.poweredOnAtMs + zeroMs) : dateOnDash(index),
    fixes: gps && gpsTimeline && { ...gps, timeline: gpsTimeline, speedUnit: 'km/h' },
    sensors: sensors.map((sensor) => toRawSensor(index, sensor, zeroMs)),
    loggerLaps: laps.map((lap) => ({ ...lap, startMs: Math.round(lap.startMs - zeroMs) })),
    storedLine: storedLineOf(index),
  };
  return cleanRecording(raw, stageOf(pause, 0.5, 1));
}

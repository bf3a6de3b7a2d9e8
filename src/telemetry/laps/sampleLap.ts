import { bisectRight } from 'd3-array';
import { CHANNELS } from '../channels';
import { neverPause, stageOf, type Pause } from '../pause';
import type { GpsTrack, LapSpan, RecordedChannel, Recording } from '../recording';
import { accelerationsOf } from './accelerations';
import { CARRY_ON_MS, endOfLapMs, fixesOf, followsLap } from './coverage';
import { measureTrack } from './drivenTrack';
import { interpolate } from './interpolate';
import { fixesAround, rowTimesMs } from './lapRows';
import type { LapSamples, SampledChannel } from './lapSamples';

function hasFixes(gps: GpsTrack, lap: LapSpan): boolean {
  const { from, to } = fixesOf(gps, lap);
  return to - from >= 2;
}

function reportsDuring({ timeMs }: RecordedChannel, lap: LapSpan): boolean {
  return timeMs[0] < endOfLapMs(lap) && timeMs[timeMs.length - 1] > lap.startMs;
}

function sampleChannel(channel: RecordedChannel, atMs: Float64Array): SampledChannel {
  const { key, name, unit, timeMs, values } = channel;
  // There is nothing between two gears, so each holds until the next.
  const sampled =
    key === CHANNELS.gear.key
      ? atMs.map((rowMs) => values[bisectRight(timeMs, rowMs, 1) - 1])
      : interpolate(timeMs, values, atMs);
  return { key, name, unit, values: new Float32Array(sampled) };
}

/** One lap's share of the recording, on one set of rows. Null where the fixes don't cover it. */
export async function sampleLap(
  recording: Recording,
  lap: LapSpan,
  pause: Pause = neverPause,
): Promise<LapSamples | null> {
  if (!recording.gps || !hasFixes(recording.gps, lap)) return null;

  const track = await measureTrack(fixesAround(recording.gps, lap), stageOf(pause, 0, 0.2));
  // A full lap is compared from line to line. Of an out-lap or in-lap, any part is worth showing.
  if (lap.kind === 'full' && !followsLap(track, lap)) return null;

  const { lonG, latG } = accelerationsOf(track);
  await pause(0.3);

  const timeMs = rowTimesMs(track, lap);
  const atMs = timeMs.map((rowMs) => lap.startMs + rowMs);
  const live = recording.channels.filter((channel) => reportsDuring(channel, lap));
  const channels: SampledChannel[] = [];
  for (const channel of live) {
    channels.push(sampleChannel(channel, atMs));
    await stageOf(pause, 0.3, 0.8)(channels.length / live.length);
  }

  const onRows = (values: Float32Array): Float32Array =>
    new Float32Array(interpolate(track.timeMs, values, atMs));
  const odometerM = interpolate(track.timeMs, track.distanceM, atMs, CARRY_ON_MS);
  return {
    timeMs,
    distanceM: new Float32Array(odometerM.map((metres) => metres - odometerM[0])),
    lat: interpolate(track.timeMs, track.lat, atMs, CARRY_ON_MS),
    lon: interpolate(track.timeMs, track.lon, atMs, CARRY_ON_MS),
    speedKmh: onRows(track.speedKmh),
    lonG: onRows(lonG),
    latG: onRows(latG),
    channels,
  };
}

import { bisectLeft } from 'd3-array';
import type { Position } from '../../../domain/records/circuit';
import { distanceBetweenM } from '../geo';
import { inSlices, type Pause } from '../pause';
import type { GpsTrack } from '../recording';
import { interpolate } from './interpolate';

export const KMH_PER_MPS = 3.6;

/** Fixes further apart than this have a gap between them. The slowest receivers give one a second. */
export const GPS_GAP_MS = 1500;

/** Any slower, a kart is being pushed, or is starting or stopping. */
export const DRIVING_KMH = 10;

/** A receiver that stands still reports up to this speed. */
export const STANDING_KMH = 4;

/** The smallest ovals are longer than this. */
export const SHORTEST_LAP_M = 80;

export interface Gap {
  fromMs: number;
  toMs: number;
}

export interface DrivenTrack extends GpsTrack {
  /** The distance driven up to each fix. */
  distanceM: Float64Array;
  gaps: Gap[];
}

export function positionOfFix({ lat, lon }: GpsTrack, fix: number): Position {
  return { lat: lat[fix], lon: lon[fix] };
}

export function positionAtTime(gps: GpsTrack, atMs: number): Position {
  const [lat] = interpolate(gps.timeMs, gps.lat, [atMs]);
  const [lon] = interpolate(gps.timeMs, gps.lon, [atMs]);
  return { lat, lon };
}

export function positionAtDistance(track: DrivenTrack, distanceM: number): Position {
  const lastFix = track.distanceM.length - 1;
  return positionOfFix(track, bisectLeft(track.distanceM, distanceM, 0, lastFix));
}

/** The distance comes from speed rather than positions, whose noise would lengthen the way. */
export async function measureTrack(gps: GpsTrack, pause: Pause): Promise<DrivenTrack> {
  const { timeMs, speedKmh } = gps;
  const distanceM = new Float64Array(timeMs.length);
  const gaps: Gap[] = [];
  await inSlices(timeMs.length, pause, (from, to) => {
    for (let fix = Math.max(1, from); fix < to; fix++) {
      const stepMs = timeMs[fix] - timeMs[fix - 1];
      const meanKmh = (speedKmh[fix - 1] + speedKmh[fix]) / 2;
      let stepM = meanKmh > STANDING_KMH ? (meanKmh * stepMs) / (KMH_PER_MPS * 1000) : 0;
      if (stepMs > GPS_GAP_MS) {
        const straightM = distanceBetweenM(positionOfFix(gps, fix - 1), positionOfFix(gps, fix));
        stepM = Math.max(stepM, straightM);
        gaps.push({ fromMs: timeMs[fix - 1], toMs: timeMs[fix] });
      }
      distanceM[fix] = distanceM[fix - 1] + stepM;
    }
  });
  return { ...gps, distanceM, gaps };
}

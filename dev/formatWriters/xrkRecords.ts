import { taggedFrame } from '../../src/services/loggers/myChron/frames';
import {
  ECCENTRICITY_SQUARED,
  EQUATOR_RADIUS_CM,
  GPS_EPOCH_MS,
  KMH_PER_CM_S,
  WEEK_MS,
} from '../../src/telemetry/formats/aim/xrkGps';
import { XRK_LAP_KINDS } from '../../src/telemetry/formats/aim/xrkLaps';
import { XRK_UNITS } from '../../src/telemetry/formats/aim/xrkValues';
import { RADIANS_PER_DEGREE } from '../../src/telemetry/geo';
import type { LapSpan } from '../../src/telemetry/recording';
import type { Fix } from './rows';

const FLOAT_ENCODING = 6;
const PLAIN_NUMBER_UNIT = 6;

export const u16 = (...values: number[]): Buffer => Buffer.from(Uint16Array.from(values).buffer);
export const i32 = (...values: number[]): Buffer =>
  Buffer.from(Int32Array.from(values, Math.round).buffer);
export const f32 = (...values: number[]): Buffer => Buffer.from(Float32Array.from(values).buffer);

export function joined(...parts: (Uint8Array | string)[]): Buffer {
  return Buffer.concat(parts.map((part) => (typeof part === 'string' ? Buffer.from(part) : part)));
}

export function taggedRecord(tag: string, payload: Uint8Array): Buffer {
  return Buffer.from(taggedFrame(tag.padEnd(4, '\0'), payload));
}

interface ChannelDefinition {
  number: number;
  name: string;
  unit: string;
  periodMs: number;
  encoding?: number;
  width?: number;
}

export function channelRecord({
  number,
  name,
  unit,
  periodMs,
  encoding = FLOAT_ENCODING,
  width = 4,
}: ChannelDefinition): Buffer {
  const unitCode = Object.keys(XRK_UNITS)
    .map(Number)
    .find((code) => XRK_UNITS[code] === unit);
  const payload = Buffer.alloc(112);
  payload.writeUInt16LE(number, 0);
  payload[12] = unitCode ?? PLAIN_NUMBER_UNIT;
  payload[20] = encoding;
  payload.write(name, 24, 7);
  payload.write(name, 32, 23);
  payload.writeUInt32LE(Math.round(periodMs * 1000), 64);
  payload[72] = width;
  return taggedRecord('CHS', payload);
}

export function singleRecord(clockMs: number, channel: number, sample: Uint8Array): Buffer {
  return joined('(S', i32(clockMs), u16(channel), sample, ')');
}

export function burstRecord(clockMs: number, channel: number, values: number[]): Buffer {
  return joined('(M', i32(clockMs), u16(channel, values.length), f32(...values), ')');
}

/** `lap` is on the logger's clock. */
export function lapRecord(number: number, { kind, startMs, timeMs }: LapSpan): Buffer {
  const payload = joined(u16(0, number), i32(timeMs, 0, 0, startMs + timeMs));
  payload[13] = XRK_LAP_KINDS.indexOf(kind);
  return taggedRecord('LAP', payload);
}

export function gpsRecord(clockMs: number, utcMs: number, fix: Fix): Buffer {
  const [lat, lon, course] = [fix.lat, fix.lon, fix.courseDeg].map(
    (deg) => deg * RADIANS_PER_DEGREE,
  );
  const { sin, cos } = Math;
  const radiusCm = EQUATOR_RADIUS_CM / Math.sqrt(1 - ECCENTRICITY_SQUARED * sin(lat) ** 2);
  const position = [
    cos(lat) * cos(lon),
    cos(lat) * sin(lon),
    (1 - ECCENTRICITY_SQUARED) * sin(lat),
  ];
  const east = (fix.speedKmh / KMH_PER_CM_S) * sin(course);
  const north = (fix.speedKmh / KMH_PER_CM_S) * cos(course);
  const velocity = [
    -east * sin(lon) - north * sin(lat) * cos(lon),
    east * cos(lon) - north * sin(lat) * sin(lon),
    north * cos(lat),
  ];

  const gpsMs = utcMs - GPS_EPOCH_MS;
  const payload = Buffer.alloc(56);
  payload.set(i32(clockMs, gpsMs % WEEK_MS), 0);
  payload.set(u16(Math.floor(gpsMs / WEEK_MS)), 12);
  payload[14] = 3;
  payload.set(i32(...position.map((part) => part * radiusCm)), 16);
  payload.set(i32(...velocity), 32);
  payload[51] = 12;
  return taggedRecord('GPS', payload);
}

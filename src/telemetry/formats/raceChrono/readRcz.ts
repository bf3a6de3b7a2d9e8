import { min } from 'd3-array';
import { z } from 'zod';
import { stageOf, type Pause } from '../../pause';
import type { LapSpan, Recording } from '../../recording';
import { damagedArchive, type ZipMember } from '../archives/unzip';
import { cleanRecording } from '../cleaning/cleanRecording';
import type { RawFixes } from '../cleaning/goodFixes';
import { lapSpan } from '../cleaning/lapSpans';
import type { RawSensor } from '../cleaning/liveChannels';
import { endOf, timelineOf } from '../cleaning/timeline';
import {
  DOUBLE,
  LATITUDE,
  LONGITUDE,
  readArray,
  THOUSANDTHS,
  UNIX_MS,
  type Encoding,
} from './rczArrays';

const SESSION_FILE = 'session.json';
const DEVICES_FILE = 'sessionfragment.json';
/** Room for thousands of laps. */
const MAX_JSON_BYTES = 1024 * 1024;
/** `channel_<device type>_<device>_<clock>_<sensor>_<encoding>`. Doubles are in `channel2_…`. */
const CHANNEL_FILE = /^channel(2?)_(\d+_\d+_\d+)_(\d+)_\d$/;
/** Time, position, speed and course. */
const GPS_IDS = ['1', '3', '4', '6'];
const SENSORS: Record<string, { name: string; unit: string } | undefined> = {
  9: { name: 'Accelerometer X', unit: 'm/s²' },
  10: { name: 'Accelerometer Y', unit: 'm/s²' },
  11: { name: 'Accelerometer Z', unit: 'm/s²' },
  12: { name: 'Gyro X', unit: '°/s' },
  13: { name: 'Gyro Y', unit: '°/s' },
  14: { name: 'Gyro Z', unit: '°/s' },
  10024: { name: 'RPM', unit: 'rpm' },
};

const lapSchema = z.object({ startTimestamp: z.number(), finishTimestamp: z.number().nullish() });
const sessionSchema = z.object({ laps: z.array(lapSchema).nullish() });
const devicesSchema = z.object({ primaryGpsDeviceIndex: z.number().nullish() });

export function isRczMember(name: string): boolean {
  const id = CHANNEL_FILE.exec(name)?.[3] ?? '';
  return name === SESSION_FILE || name === DEVICES_FILE || GPS_IDS.includes(id) || id in SENSORS;
}

export function isRcz(members: ZipMember[]): boolean {
  return members.some(({ name }) => name === SESSION_FILE);
}

function readJson<Shape>(
  members: ZipMember[],
  name: string,
  schema: z.ZodType<Shape>,
): Shape | undefined {
  const member = members.find((candidate) => candidate.name === name);
  if (member && member.bytes.length > MAX_JSON_BYTES) throw damagedArchive();
  try {
    return member && schema.parse(JSON.parse(new TextDecoder().decode(member.bytes)));
  } catch (error) {
    throw damagedArchive(error);
  }
}

/** What the names of the main GPS receiver's members start with. */
function gpsPrefixOf(members: ZipMember[]): string {
  const primary = readJson(members, DEVICES_FILE, devicesSchema)?.primaryGpsDeviceIndex;
  const devices = members.flatMap(({ name }) => /^channel_1_(\d+)_0_3_1$/.exec(name)?.[1] ?? []);
  return `channel_1_${devices.includes(String(primary)) ? primary : devices[0]}_0`;
}

/** An export of one lap still lists them all, so the recording can start before its first fix. */
async function readFixes(
  members: ZipMember[],
  firstLapMs: number,
  pause: Pause,
): Promise<RawFixes> {
  const prefix = gpsPrefixOf(members);
  const read = (suffix: string, encoding: Encoding): Promise<Float64Array> =>
    readArray(members, `${prefix}_${suffix}`, encoding, pause);
  const clockMs = await read('1_1', UNIX_MS);
  const { zeroMs: firstFixMs } = await timelineOf(clockMs, pause);
  return {
    timeline: await timelineOf(clockMs, pause, min([firstFixMs, firstLapMs])),
    lat: await read('3_1', LATITUDE),
    lon: await read('3_1', LONGITUDE),
    speed: await read('4_0', THOUSANDTHS),
    speedUnit: 'm/s',
    courseDeg: await read('6_0', THOUSANDTHS),
  };
}

function sensorsOf(members: ZipMember[], zeroMs: number): RawSensor[] {
  return [...new Set(members.map(({ name }) => name))].flatMap((name): RawSensor[] => {
    const [, holdsDoubles, clock, id] = CHANNEL_FILE.exec(name) ?? [];
    const sensor = SENSORS[id];
    if (!sensor) return [];
    const read: RawSensor['read'] = async (pause) => {
      const clockMs = await readArray(
        members,
        `channel_${clock}_1_1`,
        UNIX_MS,
        stageOf(pause, 0, 0.4),
      );
      return {
        timeline: await timelineOf(clockMs, stageOf(pause, 0.4, 0.6), zeroMs),
        values: await readArray(
          members,
          name,
          holdsDoubles ? DOUBLE : THOUSANDTHS,
          stageOf(pause, 0.6, 1),
        ),
      };
    };
    return [{ ...sensor, read }];
  });
}

/** The list has no out-lap, and a lap without a finish is one that ended in the pits. */
function lapsOf(listed: z.infer<typeof lapSchema>[], zeroMs: number, endMs: number): LapSpan[] {
  const startsMs = listed.map((lap) => lap.startTimestamp - zeroMs);
  const laps = listed.map(({ finishTimestamp }, n) =>
    finishTimestamp
      ? lapSpan('full', startsMs[n], finishTimestamp - zeroMs)
      : lapSpan('in', startsMs[n], startsMs[n + 1] ?? endMs),
  );
  return laps.length > 0 ? [lapSpan('out', 0, startsMs[0]), ...laps] : [];
}

export async function readRcz(members: ZipMember[], pause: Pause): Promise<Recording> {
  const listed = readJson(members, SESSION_FILE, sessionSchema)?.laps ?? [];
  const fixes = await readFixes(members, listed[0]?.startTimestamp ?? Infinity, () => pause(0));
  const { zeroMs } = fixes.timeline;
  const raw = {
    format: 'RaceChrono RCZ',
    startedAt: new Date(zeroMs),
    fixes,
    sensors: sensorsOf(members, zeroMs),
    loggerLaps: lapsOf(listed, zeroMs, endOf(fixes.timeline)),
    storedLine: null,
  };
  return cleanRecording(raw, pause);
}

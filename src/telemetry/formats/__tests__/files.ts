import { max } from 'd3-array';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import { simulateRun } from '../../../../dev/simulator/simulateRun';
import { neverPause } from '../../pause';
import { readRecording } from '../readRecording';

export const LAP_TIMES_MS = [52_310, 52_930, 51_870];
export const run = simulateRun({ lapTimesMs: LAP_TIMES_MS });

export const textOf = strFromU8;

export function read(content, name = 'run') {
  return readRecording(
    { name, bytes: typeof content === 'string' ? strToU8(content) : content },
    neverPause,
  );
}

/** The message with which a file is refused. */
export async function refusalOf(content) {
  const outcome = await read(content).then(
    () => 'The file was read',
    (error) => error,
  );
  expect(outcome).toHaveProperty('kind', 'invalid');
  return outcome.message;
}

export const fullLapTimesMs = ({ loggerLaps }) =>
  loggerLaps.filter(({ kind }) => kind === 'full').map(({ timeMs }) => timeMs);
export const lapKinds = ({ loggerLaps }) => loggerLaps.map(({ kind }) => kind);
export const channelKeys = ({ channels }) => channels.map(({ key }) => key);
export const channelOf = ({ channels }, key) => channels.find((channel) => channel.key === key);
export const valuesOf = (recording, key) => [...channelOf(recording, key).values];
export const topSpeedKmh = ({ gps }) => max(gps.speedKmh);

/** The run as a logger set to another unit of speed would have it. */
export function runWithSpeedIn(kmhPerUnit) {
  return {
    ...run,
    gps: { ...run.gps, speedKmh: run.gps.speedKmh.map((speed) => speed / kmhPerUnit) },
  };
}

export function rezip(bytes, change) {
  return zipSync(Object.fromEntries(change(Object.entries(unzipSync(bytes)))));
}

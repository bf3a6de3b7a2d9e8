import { least, max, range } from 'd3-array';
import type { StartLine } from '../../domain/records/circuit';
import { CHANNELS } from '../../src/telemetry/channels';
import { distanceBetweenM } from '../../src/telemetry/geo';
import type { FoundLaps } from '../../src/telemetry/laps/findLaps';
import type { Recording } from '../../src/telemetry/recording';
import type { Expected, Outcome } from './expected';
import { bestMsOf, fullLapsOf } from './foundLaps';

const LAP_TOLERANCE_MS = 2;
const SPEED_TOLERANCE_KMH = 1;
const RPM_TOLERANCE = 1;
const LINE_TOLERANCE_M = 3;
const HEADING_TOLERANCE_DEG = 5;

function compare(
  what: string,
  found: number | null,
  wanted: number | null,
  tolerance: number,
): string[] {
  const agree =
    found === null || wanted === null ? found === wanted : Math.abs(found - wanted) <= tolerance;
  return agree ? [] : [`${what} is ${found}, not ${wanted}`];
}

function lapFaults(found: FoundLaps, { laps_ms, resolution_ms, caveat }: Expected): string[] {
  if (!laps_ms) return [];
  const laps = fullLapsOf(found);
  const extraCount = laps.length - laps_ms.length;
  const mayHaveExtra = caveat !== undefined && laps_ms.length > 0;
  if (extraCount < 0 || (extraCount > 0 && !mayHaveExtra)) {
    return [`has ${laps.length} full laps, not ${laps_ms.length}`];
  }

  const toleranceMs = Math.max(LAP_TOLERANCE_MS, resolution_ms ?? 0);
  const faultsFrom = (first: number): string[] =>
    laps
      .slice(first, first + laps_ms.length)
      .flatMap(({ number, timeMs }, index) =>
        compare(`lap ${number}`, timeMs, laps_ms[index], toleranceMs),
      );
  return least(range(extraCount + 1).map(faultsFrom), (faults) => faults.length) ?? [];
}

function lineFaults(found: StartLine | null, wanted: StartLine | null): string[] {
  if (!found || !wanted) return [];
  const awayM = distanceBetweenM(found, wanted);
  const turnedDeg = Math.abs(((found.heading - wanted.heading + 540) % 360) - 180);
  return awayM <= LINE_TOLERANCE_M && turnedDeg <= HEADING_TOLERANCE_DEG
    ? []
    : [`the start line is ${awayM.toFixed(1)} m and ${turnedDeg.toFixed(1)}° off`];
}

/** Holds lap times, start line, top speed and highest rpm against the logger's own. */
export function checkLoggerFigures(
  recording: Recording,
  found: FoundLaps,
  expected: Expected,
): Outcome {
  const topSpeedKmh = max(recording.gps?.speedKmh ?? []) ?? null;
  const rpm = recording.channels.find(({ key }) => key === CHANNELS.rpm.key);
  return {
    summary: `${fullLapsOf(found).length} laps, best ${bestMsOf(found) ?? 'none'}`,
    faults: [
      ...lapFaults(found, expected),
      ...lineFaults(found.startLine, expected.start_line),
      ...compare('the top speed', topSpeedKmh, expected.top_speed_kmh, SPEED_TOLERANCE_KMH),
      ...compare(
        'the highest rpm',
        max(rpm?.values ?? []) ?? null,
        expected.max_rpm,
        RPM_TOLERANCE,
      ),
    ],
  };
}

import { CHANNELS } from '../channels';
import { channelByMetre } from './channelByMetre';
import type { AlignedLap, ComparedLap, CornerResult, CornerStretch, Span } from './comparison';
import { lowestMetre } from './series';

/** The apex is the slowest place within this distance of the corner point. */
const APEX_REACH_M = 60;

/** Tyre scrub alone takes up to this much speed in a corner that is driven flat out. */
const MOST_SCRUB_KMH = 3;

/** A dip in speed this deep is another bend, where a shallower one may be a kerb or GPS noise. */
const OTHER_BEND_KMH = 10;

/** A throttle sensor seldom reads a full 100. */
const FULL_THROTTLE_PERCENT = 90;

function apexOf({ speedKmh }: AlignedLap, { fromM, toM, pointM }: CornerStretch): number {
  // `toM` is the next stretch's first metre, and no two corners may share an apex.
  return lowestMetre(
    speedKmh,
    Math.max(fromM, pointM - APEX_REACH_M),
    Math.min(toM - 1, pointM + APEX_REACH_M),
  );
}

/** The speed peak from which the kart slowed to the apex. An earlier one belongs to another bend. */
function lastPeakM(speedKmh: Float64Array, runUp: Span): number {
  let peakM = runUp.toM;
  for (let metre = runUp.toM; metre >= runUp.fromM; metre--) {
    if (speedKmh[metre] > speedKmh[peakM]) peakM = metre;
    if (speedKmh[metre] < speedKmh[peakM] - OTHER_BEND_KMH) break;
  }
  return peakM;
}

/** `runUp` reaches from the previous apex to this one. */
function entryOf(
  { speedKmh }: AlignedLap,
  brakingZones: Span[],
  runUp: Span,
): Pick<CornerResult, 'approach' | 'entryM'> {
  const peakM = lastPeakM(speedKmh, runUp);
  const zone = brakingZones.find(({ fromM, toM }) => toM > peakM && fromM < runUp.toM);
  if (zone) return { approach: 'brake', entryM: Math.max(zone.fromM, runUp.fromM) };

  const lostKmh = speedKmh[peakM] - speedKmh[runUp.toM];
  return { approach: lostKmh > MOST_SCRUB_KMH ? 'lift' : 'flat', entryM: peakM };
}

function exitOf(
  throttle: Float64Array | null,
  apexM: number,
  { straightM, toM }: CornerStretch,
): number {
  const toFullThrottleM =
    throttle?.subarray(apexM, toM).findIndex((percent) => percent >= FULL_THROTTLE_PERCENT) ?? -1;
  if (toFullThrottleM >= 0) return apexM + toFullThrottleM;
  return straightM > apexM ? straightM : toM;
}

export function cornerResultsOf(
  lap: Omit<ComparedLap, 'corners'>,
  stretches: CornerStretch[],
): CornerResult[] {
  const { speedKmh, elapsedMs, deltaMs, brakingZones } = lap;
  const throttle = channelByMetre(lap, CHANNELS.throttle.key);
  const apexesM = stretches.map((stretch) => apexOf(lap, stretch));

  return stretches.map((stretch, index) => {
    const { n, fromM, toM } = stretch;
    const apexM = apexesM[index];
    const runUp = { fromM: index === 0 ? 0 : apexesM[index - 1], toM: apexM };
    const { approach, entryM } = entryOf(lap, brakingZones, runUp);
    const exitM = exitOf(throttle, apexM, stretch);
    return {
      n,
      fromM,
      toM,
      approach,
      entryM,
      apexM,
      exitM,
      entryKmh: speedKmh[entryM],
      apexKmh: speedKmh[apexM],
      exitKmh: speedKmh[exitM],
      timeMs: elapsedMs[toM] - elapsedMs[fromM],
      deltaMs: deltaMs[toM] - deltaMs[fromM],
    };
  });
}

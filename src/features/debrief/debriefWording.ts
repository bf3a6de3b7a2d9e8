import type { SpeedUnit } from '../../../domain/records/personal';
import { formatSpeed } from '../../helpers/units';
import type {
  Cause,
  Debrief,
  DistanceCause,
  Finding,
  SpeedCause,
} from '../../telemetry/insights/insights';
import { LEAST_LOSS_MS } from '../../telemetry/insights/noiseFloors';

const DISTANCE_PHRASES: Record<DistanceCause['kind'], (distance: string) => string> = {
  brakesEarlier: (distance) => `brake ${distance} earlier`,
  slowsEarlier: (distance) => `slow down ${distance} earlier`,
  longerLine: (distance) => `take a line that is ${distance} longer`,
};

const SPEED_PHRASES: Record<SpeedCause['kind'], (speed: string) => string> = {
  slowerArrival: (speed) => `arrive ${speed} slower from the turn before`,
  slowerEntry: (speed) => `are up to ${speed} slower on the way in`,
  slowerApex: (speed) => `are ${speed} slower at the apex`,
  slowerExit: (speed) => `are up to ${speed} slower on the exit`,
  slowerStraight: (speed) => `are up to ${speed} slower on the straight after it`,
  slowerThroughout: (speed) => `are ${speed} slower on average`,
};

function phraseOf(cause: Cause, unit: SpeedUnit): string {
  return 'distanceM' in cause
    ? DISTANCE_PHRASES[cause.kind](`${Math.round(cause.distanceM)} m`)
    : SPEED_PHRASES[cause.kind](formatSpeed(cause.speedKmh, unit));
}

function whatDiffers({ causes, fasterLapNumber }: Finding, unit: SpeedUnit): string {
  const than = fasterLapNumber === null ? '' : ` than on lap ${fasterLapNumber}`;
  if (causes.length === 0) return `take longer here${than}, with no one clear cause`;

  const phrases = causes.map((cause) => phraseOf(cause, unit)).join(' and ');
  const withOneVerb = phrases.startsWith('are ') ? phrases.replace(' and are ', ' and ') : phrases;
  return `${withOneVerb}${than}`;
}

function inSeconds(timeMs: number): string {
  return `${(timeMs / 1000).toFixed(2)} s`;
}

export function debriefHeadline({ personalBest, gapMs, findings }: Debrief): string {
  if (personalBest) {
    return findings.length > 0
      ? 'A personal best! Your other laps show where there is even more time.'
      : 'A personal best! No corner has clear time to gain.';
  }
  if (findings.length > 0) return 'Where you can gain the most time:';
  return gapMs >= LEAST_LOSS_MS
    ? `No corner stands out. The ${inSeconds(gapMs)} to the reference is spread round the lap.`
    : 'Nothing to gain: you keep up with the reference in every corner.';
}

/** "Turn 4, 0.18 s" */
export function findingTitle({ corner, lossMs }: Finding): string {
  return `Turn ${corner}, ${inSeconds(lossMs)}`;
}

/** "You brake 6 m earlier and are 3 km/h slower at the apex." */
export function findingAdvice(finding: Finding, unit: SpeedUnit): string {
  return `You ${whatDiffers(finding, unit)}.`;
}

/** The title and the advice as one sentence. */
export function findingSentence(finding: Finding, unit: SpeedUnit): string {
  return `${findingTitle(finding)}: you ${whatDiffers(finding, unit)}.`;
}

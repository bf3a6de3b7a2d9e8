import type { Loop } from '../../../domain/records/circuit';
import type { SpeedUnit } from '../../../domain/records/personal';
import type { Circuit, CircuitShape } from '../../circuits/circuit';
import { countryName } from '../../circuits/countries';
import { isClockwise } from '../../telemetry/layouts/direction';

const DISTANCE_UNITS: Record<SpeedUnit, { name: string; metres: number }> = {
  kmh: { name: 'km', metres: 1000 },
  mph: { name: 'mi', metres: 1609.344 },
};

/** The paddock lies within this distance of the track. */
const HERE_M = 300;

export function placeOf({ region, country }: Circuit): string {
  return [region, country && countryName(country)].filter(Boolean).join(', ');
}

export function lengthOf({ lengthM }: Pick<Circuit, 'lengthM'>): string {
  return lengthM === null ? '' : `${lengthM}\u00A0m`;
}

export function directionOf(loop: Loop): string {
  return isClockwise(loop) ? 'Clockwise' : 'Anticlockwise';
}

/** In miles for whoever reads speeds in mph. */
export function distanceAway(distanceM: number, speedUnit: SpeedUnit): string {
  if (distanceM < HERE_M) return 'You are here';
  const { name, metres } = DISTANCE_UNITS[speedUnit];
  const distance = distanceM / metres;
  return `${distance.toFixed(distance < 10 ? 1 : 0)} ${name} away`;
}

export function shapeFacts(
  { outline, corners, directionKnown }: CircuitShape,
  lengthM: number | null,
): { label: string; value: string }[] {
  return [
    { label: 'Length', value: lengthOf({ lengthM }) },
    { label: 'Corners', value: String(corners.length) },
    { label: 'Direction', value: directionKnown ? directionOf(outline) : 'Not known' },
  ];
}

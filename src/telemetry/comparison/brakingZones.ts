import { mean } from 'd3-array';
import { CHANNELS } from '../channels';
import { channelByMetre } from './channelByMetre';
import type { AlignedLap, Span } from './comparison';
import { lowestMetre, peakMetre } from './series';

/** Slowing harder than this takes the brake. Lifting and tyre scrub stay above it. */
const BRAKING_G = -0.3;

/** A brake sensor has any unit and seldom rests at zero, so "pressed" is a share of its range. */
const PRESSED_SHARE = 0.1;

/** A sensor that reads "pressed" while the kart slows less than this on average is only noise. */
const WORKING_BRAKE_G = -0.1;

/** A bump or a locked axle interrupts one braking zone for up to this distance. */
const LONGEST_BREAK_M = 5;

/** Anything shorter is a jolt in the GPS speed. */
const SHORTEST_ZONE_M = 3;

type MetreTest = (metre: number) => boolean;

function pedalTest(lap: AlignedLap): MetreTest | null {
  const brake = channelByMetre(lap, CHANNELS.brake.key);
  if (!brake) return null;

  const rest = brake[lowestMetre(brake, 0, brake.length - 1)];
  const hardest = brake[peakMetre(brake, 0, brake.length - 1)];
  const isPressed: MetreTest = (metre) => brake[metre] > rest + PRESSED_SHARE * (hardest - rest);
  const pressedG = mean(lap.lonG.filter((_, metre) => isPressed(metre))) ?? 0;
  return pressedG < WORKING_BRAKE_G ? isPressed : null;
}

/** Where the driver braked: by the brake channel if there is a working one, and otherwise by lonG. */
export function brakingZonesOf(lap: AlignedLap): Span[] {
  const { lonG } = lap;
  const isBraking = pedalTest(lap) ?? ((metre: number): boolean => lonG[metre] < BRAKING_G);
  const zones: Span[] = [];
  for (let metre = 0; metre < lonG.length; metre++) {
    if (!isBraking(metre)) continue;
    const zone = zones.at(-1);
    if (zone && metre - zone.toM <= LONGEST_BREAK_M) zone.toM = metre;
    else zones.push({ fromM: metre, toM: metre });
  }
  return zones.filter(({ fromM, toM }) => toM - fromM + 1 >= SHORTEST_ZONE_M);
}

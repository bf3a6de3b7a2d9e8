import type { Revs } from './insights';

export interface GearingOption {
  /** Front and rear teeth, such as "11/83". */
  gearing: string;
  rearTeethChange: -1 | 1;
  peakRpm: number;
  lowestRpm: number;
}

/** The revs at the same speeds with one rear tooth less, and one more. None without a gearing. */
export function gearingOptions({ peakRpm, lowestRpm }: Revs, gearing: string): GearingOption[] {
  if (gearing === '') return [];
  const [frontTeeth, rearTeeth] = gearing.split('/').map(Number);
  return ([-1, 1] as const).map((rearTeethChange) => {
    const ratio = (rearTeeth + rearTeethChange) / rearTeeth;
    return {
      gearing: `${frontTeeth}/${rearTeeth + rearTeethChange}`,
      rearTeethChange,
      peakRpm: Math.round(peakRpm * ratio),
      lowestRpm: Math.round(lowestRpm * ratio),
    };
  });
}

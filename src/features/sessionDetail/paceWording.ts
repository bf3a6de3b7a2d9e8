import { mean } from 'd3-array';
import { formatLapTime } from '../../helpers/format';
import { lapSpread } from '../../telemetry/insights/consistency';
import { gearingOptions } from '../../telemetry/insights/gearing';
import type { PossibleLap, Revs } from '../../telemetry/insights/insights';

/** A reading is no more exact than this. */
const RPM_STEP = 10;

interface Figure {
  label: string;
  value: string;
}

export interface GearingLine {
  title: string;
  detail: string;
  peak: string;
  lowest: string;
  isUsed: boolean;
}

/** "±0.18 s" */
export function formatDeviation(deviationMs: number): string {
  return `±${(deviationMs / 1000).toFixed(2)} s`;
}

export function possibleLapSentence({ gainMs }: PossibleLap): string {
  return gainMs > 0
    ? `Put all your best corners into one lap, and it is ${formatLapTime(gainMs)} s quicker.`
    : 'Your best lap was also your best in every corner.';
}

/** None for fewer than two laps. */
export function consistencyFigures(validTimesMs: number[]): Figure[] {
  const spread = lapSpread(validTimesMs);
  if (!spread) return [];
  return [
    { label: 'Average', value: formatLapTime(mean(validTimesMs) ?? 0) },
    { label: 'Best to slowest', value: `${formatLapTime(spread.rangeMs)} s` },
    { label: 'Usually within', value: formatDeviation(spread.deviationMs) },
  ];
}

function formatRpm(rpm: number): string {
  return (Math.round(rpm / RPM_STEP) * RPM_STEP).toLocaleString('en-GB');
}

function revsText(revs: Pick<Revs, 'peakRpm' | 'lowestRpm'>): Pick<GearingLine, 'peak' | 'lowest'> {
  return { peak: formatRpm(revs.peakRpm), lowest: formatRpm(revs.lowestRpm) };
}

/** The revs as driven, then with one rear tooth less and one more where the gearing is known. */
export function gearingLines(revs: Revs, gearing: string): GearingLine[] {
  const others = gearingOptions(revs, gearing).map((option) => ({
    title: option.gearing,
    detail: option.rearTeethChange > 0 ? 'One tooth more' : 'One tooth less',
    isUsed: false,
    ...revsText(option),
  }));
  return [
    { title: gearing || 'Not noted', detail: 'As driven', isUsed: true, ...revsText(revs) },
    ...others,
  ];
}

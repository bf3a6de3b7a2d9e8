import { mean } from 'd3-array';
import { CHANNELS } from '../channels';
import type { AlignedLap } from './comparison';
import { valuesAtRows } from './series';

function isTurningPoint(values: Float32Array, row: number): boolean {
  if (row === 0 || row === values.length - 1) return true;
  return (values[row] - values[row - 1]) * (values[row + 1] - values[row]) <= 0;
}

/** A peak or dip that falls between two metres moves to the first, instead of being cut off. */
function resampleKeepingPeaks(values: Float32Array, rows: Float64Array): Float64Array {
  const byMetre = valuesAtRows(values, rows);
  const middle = mean(values) ?? 0;
  for (let metre = 0; metre < rows.length - 1; metre++) {
    for (let row = Math.ceil(rows[metre]); row < rows[metre + 1]; row++) {
      if (
        isTurningPoint(values, row) &&
        Math.abs(values[row] - middle) > Math.abs(byMetre[metre] - middle)
      ) {
        byMetre[metre] = values[row];
      }
    }
  }
  return byMetre;
}

/** Any channel on the lap's 1 m steps. Null when the logger didn't record it. */
export function channelByMetre(lap: AlignedLap, key: string): Float64Array | null {
  if (key === CHANNELS.speed.key) return lap.speedKmh;
  if (key === CHANNELS.lonG.key) return lap.lonG;
  if (key === CHANNELS.latG.key) return lap.latG;

  const values = lap.samples.channels.find((channel) => channel.key === key)?.values;
  if (!values) return null;
  if (key === CHANNELS.gear.key) return lap.rows.map((row) => values[Math.round(row)]);
  return resampleKeepingPeaks(values, lap.rows);
}

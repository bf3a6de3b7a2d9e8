import { median } from 'd3-array';
import { CHANNELS } from '../../channels';
import type { Pause } from '../../pause';
import { convertInPlace, spreadRows } from '../arrays';
import { knownSensor } from '../cleaning/sensorNames';

/** No engine runs this slowly, nor a thousand times as fast. */
const IMPOSSIBLE_RPM = 30;

/**
 * Beside decimal commas, "8,198" reads as 8.198. Where a whole column of rpm is like that, the mark
 * stood between thousands.
 */
export async function restoreRpmThousands(
  name: string,
  values: Float64Array,
  pause: Pause,
): Promise<void> {
  if (knownSensor(name, '') !== CHANNELS.rpm) return;
  const running = spreadRows(values.length)
    .map((row) => values[row])
    .filter((rpm) => rpm > 0);
  if (running.every(Number.isInteger) || (median(running) ?? 0) >= IMPOSSIBLE_RPM) return;
  await convertInPlace(values, pause, (rpm) =>
    rpm < IMPOSSIBLE_RPM ? Math.round(1000 * rpm) : rpm,
  );
}

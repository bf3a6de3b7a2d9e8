import { min } from 'd3-array';
import type { FoundLaps } from '../../src/telemetry/laps/findLaps';
import type { JudgedLap } from '../../src/telemetry/laps/judgeLaps';

export function fullLapsOf({ laps }: FoundLaps): JudgedLap[] {
  return laps.filter(({ kind }) => kind === 'full');
}

export function bestMsOf({ laps }: FoundLaps): number | undefined {
  return min(laps, ({ valid, timeMs }) => (valid ? timeMs : undefined));
}

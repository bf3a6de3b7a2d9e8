import { sum } from 'd3-array';
import type { Run } from '../../../domain/records/session';

export function runsAfter(runs: readonly Run[], instant: string): Run[] {
  return runs.filter(({ startedAt }) => startedAt > instant);
}

export function runningTimeMs(runs: readonly { durationMs: number }[]): number {
  return sum(runs, ({ durationMs }) => durationMs);
}

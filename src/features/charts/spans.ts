import type { Span } from '../../telemetry/comparison/comparison';

/** Values are a metre apart, so a closer look shows nothing more. */
export const SHORTEST_SPAN_M = 30;

export function widthOf({ fromM, toM }: Span): number {
  return toM - fromM;
}

/** A span of about `widthM` within the lap, with `metre` at `share` (0 to 1) of the way across. */
export function spanAround(metre: number, share: number, widthM: number, lapM: number): Span {
  const keptM = Math.round(Math.min(Math.max(widthM, SHORTEST_SPAN_M), lapM));
  const fromM = Math.round(Math.min(Math.max(metre - share * keptM, 0), lapM - keptM));
  return { fromM, toM: fromM + keptM };
}

import { formatCount, formatDate, formatLapTime } from '../../helpers/format';
import type { Trend, TrendPoint } from '../../services/sessions/trends';

/** The chart's answer, in words. */
export function trendWording({ surface, points }: Trend): { headline: string; detail: string } {
  const first = points[0];
  const { bestSoFarMs } = points[points.length - 1];
  const gainMs = first.lap.timeMs - bestSoFarMs;
  const sessions = formatCount(points.length, `${surface} session`);
  return {
    headline:
      gainMs > 0
        ? `${(gainMs / 1000).toFixed(3)} s faster`
        : `${formatLapTime(bestSoFarMs)} to beat`,
    detail:
      points.length > 1
        ? `Over ${sessions} since ${formatDate(first.session.startedAt)}`
        : `The chart starts with the next ${surface} session here.`,
  };
}

/** For screen readers. */
export function chartDescription(points: TrendPoint[]): string {
  const first = formatLapTime(points[0].lap.timeMs);
  const latest = formatLapTime(points[points.length - 1].lap.timeMs);
  return `Chart of each session’s best lap, from ${first} at first to ${latest} most recently`;
}

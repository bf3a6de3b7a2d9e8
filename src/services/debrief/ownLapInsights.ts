import { groups, sort } from 'd3-array';
import type { Course } from '../../../domain/records/circuit';
import type { Finding, SessionInsights } from '../../telemetry/insights/insights';
import { sessionInsights } from '../../telemetry/insights/sessionInsights';
import type { Pause } from '../../telemetry/pause';
import type { SampledLap } from './readLaps';

function largestInEachCorner(findings: Finding[]): Finding[] {
  const largestFirst = sort(findings, ({ lossMs }) => -lossMs);
  return groups(largestFirst, ({ corner }) => corner).map(([, [largest]]) => largest);
}

/**
 * A session's best lap against its other laps. Where a corner starts and ends depends on the
 * reference, so each finding is measured again with its faster lap as that, as Analysis shows it.
 */
export async function ownLapInsights(
  course: Course,
  laps: SampledLap[],
  pause: Pause,
): Promise<SessionInsights> {
  const insights = await sessionInsights({ course, laps, reference: null }, pause);
  const { debrief, lapNumber } = insights;
  const best = laps.filter(({ number }) => number === lapNumber);
  const fasterNumbers = debrief.findings.map(({ fasterLapNumber }) => fasterLapNumber);

  const measured: Finding[] = [];
  for (const faster of laps.filter(({ number }) => fasterNumbers.includes(number))) {
    const pair = await sessionInsights({ course, laps: best, reference: faster.samples }, pause);
    measured.push(
      ...pair.debrief.findings.map((each) => ({ ...each, fasterLapNumber: faster.number })),
    );
  }
  const findings = largestInEachCorner(measured).slice(0, debrief.findings.length);
  return { ...insights, debrief: { ...debrief, findings } };
}

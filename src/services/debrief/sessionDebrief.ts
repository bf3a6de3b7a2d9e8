import type { Lap } from '../../../domain/records/session';
import { Failure } from '../../lib/errors';
import type { Finding, SessionInsights } from '../../telemetry/insights/insights';
import { sessionInsights } from '../../telemetry/insights/sessionInsights';
import type { Pause } from '../../telemetry/pause';
import { readLap, type ReadSamples } from '../analysis/readLap';
import type { DebriefLaps } from './debriefPlan';
import { ownLapInsights } from './ownLapInsights';
import { readLaps } from './readLaps';

/** What became of the reference. Unless it is `compared`, the session's other laps are the measure. */
export type ReferenceUse = 'compared' | 'personalBest' | 'notOnPhone' | 'unusable';

export interface SessionDebrief extends DebriefLaps {
  referenceUse: ReferenceUse;
  insights: SessionInsights;
  /** The lap that the findings are about. */
  lap: Lap;
  /** Each with the lap that it is measured against. */
  findings: { finding: Finding; fasterLap: Lap }[];
}

type Measured = Pick<SessionDebrief, 'referenceUse' | 'insights'>;

async function measure(
  { layout: course, laps: validLaps, reference }: DebriefLaps,
  read: ReadSamples,
  pause: Pause,
): Promise<Measured> {
  const laps = await readLaps(validLaps, read, pause);
  if (validLaps.some(({ id }) => id === reference.lap.id)) {
    const insights = await ownLapInsights(course, laps, pause);
    const isMeasured = insights.lapNumber === reference.lap.number;
    return { referenceUse: isMeasured ? 'personalBest' : 'unusable', insights };
  }

  try {
    const samples = await readLap(reference.lap, read);
    const insights = await sessionInsights({ course, laps, reference: samples }, pause);
    return { referenceUse: 'compared', insights };
  } catch (error) {
    if (!(error instanceof Failure)) throw error;
    const referenceUse = error.kind === 'invalid' ? 'unusable' : 'notOnPhone';
    return { referenceUse, insights: await ownLapInsights(course, laps, pause) };
  }
}

export async function sessionDebrief(
  plan: DebriefLaps,
  read: ReadSamples,
  pause: Pause,
): Promise<SessionDebrief> {
  const { referenceUse, insights } = await measure(plan, read, pause);
  const lapOf = (number: number | null): Lap =>
    plan.laps.find((lap) => lap.number === number) ?? plan.reference.lap;

  return {
    ...plan,
    referenceUse,
    insights,
    lap: lapOf(insights.lapNumber),
    findings: insights.debrief.findings.map((finding) => ({
      finding,
      fasterLap: lapOf(finding.fasterLapNumber),
    })),
  };
}

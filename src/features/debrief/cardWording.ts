import { formatDayAndClock, formatDelta, formatLapTime } from '../../helpers/format';
import type { Obstacle } from '../../services/debrief/debriefPlan';
import type { ReferenceUse, SessionDebrief } from '../../services/debrief/sessionDebrief';
import { debriefHeadline } from './debriefWording';

export const OBSTACLE_WORDING: Record<Obstacle, { title: string; subtitle: string }> = {
  noLaps: {
    title: 'No full lap',
    subtitle: 'This recording doesn’t go from line to line, so there is nothing to compare.',
  },
  noGps: {
    title: 'No GPS in these laps',
    subtitle: 'The file has their times, but nothing to chart or compare.',
  },
  noReference: {
    title: 'No reference yet',
    subtitle: 'The driver’s first valid lap round this layout becomes the reference.',
  },
  noValidLap: {
    title: 'No valid lap to debrief',
    subtitle: 'The debrief shows once a lap with GPS is marked valid.',
  },
};

const REFERENCE_PROBLEMS: Partial<Record<ReferenceUse, string>> = {
  notOnPhone: 'The reference isn’t on this phone yet',
  unusable: 'The reference can’t be lined up with this layout',
};

export function cardHeadline({ referenceUse, insights, findings }: SessionDebrief): string {
  if (referenceUse === 'compared') return debriefHeadline(insights.debrief);

  const hasOtherLaps = insights.possibleLap !== null;
  if (referenceUse === 'personalBest') {
    return hasOtherLaps
      ? debriefHeadline(insights.debrief)
      : 'A personal best! There is no other lap to compare it with.';
  }
  if (!hasOtherLaps) return 'There is no other lap to compare with.';
  return findings.length > 0
    ? 'Your other laps show where there is time to gain.'
    : 'None of your other laps is clearly faster in any corner.';
}

/** "+0.520 to your best", and under it which lap that is. */
export function referenceWording({ lap, reference }: SessionDebrief): {
  gap: string;
  origin: string;
} {
  if (reference.lap.id === lap.id)
    return { gap: 'Your best here', origin: 'This is the reference' };

  const when =
    reference.session.id === lap.sessionId
      ? `Lap ${reference.lap.number}`
      : formatDayAndClock(reference.session.startedAt);
  return {
    gap: `${formatDelta(lap.timeMs - reference.lap.timeMs)} to your best`,
    origin: `Reference ${formatLapTime(reference.lap.timeMs)}\n${when}`,
  };
}

/** Null when the reference could be used. */
export function referenceProblem({ referenceUse }: SessionDebrief): string | null {
  const problem = REFERENCE_PROBLEMS[referenceUse];
  return problem ? `${problem}, so this goes by the session’s own laps.` : null;
}

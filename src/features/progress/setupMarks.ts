import { formatDay, joinFacts } from '../../helpers/format';
import type { SetupTerms } from '../../hooks/garage/useSetups';
import type { SetupChange, TrendPoint } from '../../services/sessions/trends';
import { setupChanges, versionName } from '../setups/setupWording';

/** A setup change, as the chart marks it and the list under the chart explains it. */
export interface SetupMark {
  /** From 1, in the order of time. */
  number: number;
  /** Of the first point that ran the new setup. */
  index: number;
  setupId: string;
  title: string;
  /** One for each setting, such as "Rear width: 1390 mm → 1400 mm". */
  lines: string[];
}

function linesOf({ before, after, newKart }: SetupChange, terms: SetupTerms): string[] {
  if (newKart) return [`Moved to ${newKart.name}`];
  return setupChanges(before, after, terms)
    .filter(({ field }) => field.control !== 'notes')
    .map(({ field, text }) => `${field.label}: ${text}`);
}

/** A new version with the same settings, as after a wet day, is no change. */
export function setupMarks(points: TrendPoint[], terms: SetupTerms): SetupMark[] {
  return points
    .flatMap(({ session, setupChange }, index) => {
      if (!setupChange) return [];
      const title = joinFacts(formatDay(session.startedAt), versionName(setupChange.after));
      return { index, title, setupId: setupChange.after.id, lines: linesOf(setupChange, terms) };
    })
    .filter(({ lines }) => lines.length > 0)
    .map((mark, position) => ({ ...mark, number: position + 1 }));
}

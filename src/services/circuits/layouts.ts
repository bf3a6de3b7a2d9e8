import { ascending } from 'd3-array';
import type { Course, Layout } from '../../../domain/records/circuit';
import type { Session } from '../../../domain/records/session';
import { coursesMatch } from '../../telemetry/layouts/matchCourses';
import type { Records } from '../records/records';

/** By the id of each of a circuit's stored layouts, oldest first: the one that it is read as. */
type Leaders = Map<string, Layout>;

/** Keyed by the list of layouts, which stays the same array until one of them changes. */
const leadersByCircuit = new WeakMap<readonly Layout[], Map<string, Leaders>>();

/** Oldest first, in the same order on every phone. */
export function storedLayoutsAt(records: Records, circuitId: string): Layout[] {
  return [...records.where('layout', 'circuitId', circuitId)].sort(
    (a, b) => ascending(a.createdAt, b.createdAt) || ascending(a.id, b.id),
  );
}

function findLeaders(oldestFirst: Layout[]): Leaders {
  const leaders: Leaders = new Map();
  for (const layout of oldestFirst) {
    const older = [...new Set(leaders.values())].find((leader) => coursesMatch(leader, layout));
    leaders.set(layout.id, older ?? layout);
  }
  return leaders;
}

function leadersAt(records: Records, circuitId: string): Leaders {
  const known = leadersByCircuit.get(records.list('layout')) ?? new Map<string, Leaders>();
  const leaders = known.get(circuitId) ?? findLeaders(storedLayoutsAt(records, circuitId));
  leadersByCircuit.set(records.list('layout'), known.set(circuitId, leaders));
  return leaders;
}

/**
 * A circuit's different courses, oldest first. Two offline phones can each learn the same course,
 * so matching layouts are read as the oldest of them.
 */
export function layoutsAt(records: Records, circuitId: string): Layout[] {
  return [...new Set(leadersAt(records, circuitId).values())];
}

export function layoutOfSession(records: Records, session: Session): Layout | null {
  if (session.layoutId === null) return null;
  return leadersAt(records, session.circuitId).get(session.layoutId) ?? null;
}

/** The sessions on this layout, and on those that are read as one with it. */
export function sessionsOnLayout(records: Records, layout: Layout): Session[] {
  const leaders = leadersAt(records, layout.circuitId);
  const leader = leaders.get(layout.id) ?? layout;
  return records
    .where('session', 'circuitId', layout.circuitId)
    .filter(({ layoutId }) => layoutId !== null && leaders.get(layoutId) === leader);
}

/** The circuit's layout that matches a driven course, or else a new one for the caller to save. */
export function layoutForCourse(
  records: Records,
  course: Course,
  ifNew: Pick<Layout, 'id' | 'circuitId' | 'createdAt'>,
): { layout: Layout; isNew: boolean } {
  const known = layoutsAt(records, ifNew.circuitId).find((layout) => coursesMatch(layout, course));
  return { layout: known ?? { ...course, ...ifNew, name: '' }, isNew: !known };
}

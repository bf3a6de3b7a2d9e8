import { ascending } from 'd3-array';
import type { Course, Layout } from '../../../domain/records/circuit';
import type { Session } from '../../../domain/records/session';
import { coursesMatch } from '../../telemetry/layouts/matchCourses';
import { courseAfterSketch } from '../../telemetry/layouts/sketch';
import type { Records } from '../records/records';
import { isSketch } from './sketchId';

/** By the id of each of a circuit's stored layouts: the one that it is read as. */
type Leaders = Map<string, Layout>;

/** Keyed by the list of layouts, which stays the same array until one of them changes. */
const leadersByCircuit = new WeakMap<readonly Layout[], Map<string, Leaders>>();

/** Oldest first, in the same order on every phone. */
function storedLayoutsAt(records: Records, circuitId: string): Layout[] {
  return [...records.where('layout', 'circuitId', circuitId)].sort(
    (a, b) => ascending(a.createdAt, b.createdAt) || ascending(a.id, b.id),
  );
}

function findLeaders(oldestFirst: Layout[]): Leaders {
  const sketch = oldestFirst.find(isSketch);
  const leaders: Leaders = new Map();
  for (const layout of oldestFirst.filter((stored) => stored !== sketch)) {
    const older = [...new Set(leaders.values())].find((leader) => coursesMatch(leader, layout));
    leaders.set(layout.id, older ?? layout);
  }
  if (!sketch) return leaders;

  const successor = [...leaders.values()].find((driven) => courseAfterSketch(sketch, driven));
  return leaders.set(sketch.id, successor ?? sketch);
}

function leadersAt(records: Records, circuitId: string): Leaders {
  const known = leadersByCircuit.get(records.list('layout')) ?? new Map<string, Leaders>();
  const leaders = known.get(circuitId) ?? findLeaders(storedLayoutsAt(records, circuitId));
  leadersByCircuit.set(records.list('layout'), known.set(circuitId, leaders));
  return leaders;
}

/**
 * A circuit's different courses, oldest first. Two offline phones can each learn the same course,
 * so matching layouts are read as the oldest of them. A sketch comes last, until a run replaces it.
 */
export function layoutsAt(records: Records, circuitId: string): Layout[] {
  return [...new Set(leadersAt(records, circuitId).values())];
}

export function layoutOfSession(records: Records, session: Session): Layout | null {
  if (session.layoutId === null) return null;
  return leadersAt(records, session.circuitId).get(session.layoutId) ?? null;
}

/** The ids of this layout and of those that are read as one with it. */
export function storedIdsOf(records: Records, layout: Layout): string[] {
  return [...leadersAt(records, layout.circuitId)]
    .filter(([, leader]) => leader.id === layout.id)
    .map(([id]) => id);
}

/** The sessions on this layout, and on those that are read as one with it. */
export function sessionsOnLayout(records: Records, layout: Layout): Session[] {
  const leaders = leadersAt(records, layout.circuitId);
  const leader = leaders.get(layout.id) ?? layout;
  return records
    .where('session', 'circuitId', layout.circuitId)
    .filter(({ layoutId }) => layoutId !== null && leaders.get(layoutId) === leader);
}

/**
 * The circuit's layout that matches a driven course, or else a new one for the caller to save.
 * No session goes on a sketch: the new layout takes over what the team had chosen for it.
 */
export function layoutForCourse(
  records: Records,
  course: Course,
  ifNew: Pick<Layout, 'id' | 'circuitId' | 'createdAt'>,
): { layout: Layout; isNew: boolean } {
  const layouts = layoutsAt(records, ifNew.circuitId);
  const sketch = layouts.find(isSketch);
  const known = layouts.find((layout) => layout !== sketch && coursesMatch(layout, course));
  if (known) return { layout: known, isNew: false };

  const inherited = sketch && courseAfterSketch(sketch, course);
  const learnt = inherited ? { ...inherited, name: sketch.name } : { ...course, name: '' };
  return { layout: { ...learnt, ...ifNew }, isNew: true };
}

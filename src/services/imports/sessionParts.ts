import { derivedId } from '../../../domain/ids';
import type { Course } from '../../../domain/records/circuit';
import { layoutForCourse } from '../circuits/layouts';
import { setupInForce } from '../garage/setupVersions';
import type { TeamContext } from '../teamContext';
import type { Assignment } from './importJob';

/** The chosen setup if it is this kart's, else the one in force, else a new, empty one. */
export async function ensureSetup(
  { book, user, nowMs }: TeamContext,
  { vehicleId, setupId }: Assignment,
  startedAt: string,
): Promise<string> {
  const records = book.records().withoutCopies();
  const chosen = records.get('setup', setupId);
  const setup =
    chosen?.vehicleId === vehicleId ? chosen : setupInForce(records, vehicleId, startedAt);
  if (setup) return setup.id;

  const record = {
    // Two offline phones make the same one.
    id: derivedId('empty setup', vehicleId),
    vehicleId,
    // Dated by the run, so that a real setup saved since on another phone stays the current one.
    createdAt: new Date(Math.min(Date.parse(startedAt), nowMs())).toISOString(),
    createdBy: user.id,
    createdByName: user.displayName,
  };
  await book.save([{ kind: 'setup', record }]);
  return record.id;
}

/** The circuit's layout for this course, which is learnt if it is new. */
export async function ensureLayout(
  { book, services, nowMs }: TeamContext,
  circuitId: string,
  course: Course | null,
): Promise<string | null> {
  if (!course) return null;
  const createdAt = new Date(nowMs()).toISOString();
  const ifNew = { id: services.crypto.newId(), circuitId, createdAt };
  const { layout, isNew } = layoutForCourse(book.records().withoutCopies(), course, ifNew);
  if (isNew) await book.save([{ kind: 'layout', record: layout }]);
  return layout.id;
}

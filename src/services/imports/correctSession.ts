import { sort } from 'd3-array';
import type { Course } from '../../../domain/records/circuit';
import type { Session } from '../../../domain/records/session';
import { nearestCircuit } from '../../circuits/nearby';
import { Failure, isFailure } from '../../lib/errors';
import { decodeLapSamples } from '../../telemetry/laps/lapFile';
import { courseOfRun, LAPS_TO_LEARN_FROM } from '../../telemetry/layouts/courseOfRun';
import { findCircuit } from '../circuits/teamCircuits';
import { pauseForScreen } from '../pauseForScreen';
import type { TeamContext } from '../teamContext';
import type { Assignment } from './importJob';
import { circuitExists } from './runCircuit';
import { ensureLayout, ensureSetup } from './sessionParts';

async function courseDriven(
  { book, files }: TeamContext,
  session: Session,
): Promise<Course | null> {
  const laps = book.records().where('lap', 'sessionId', session.id);
  const sampleKeys = sort(laps, ({ timeMs }) => timeMs)
    .flatMap(({ valid, sampleKey }) => (valid && sampleKey ? [sampleKey] : []))
    .slice(0, LAPS_TO_LEARN_FROM);
  try {
    const samples = sampleKeys.map((sampleKey) => files.read(sampleKey).then(decodeLapSamples));
    return await courseOfRun(await Promise.all(samples), null, pauseForScreen());
  } catch (error) {
    if (!isFailure(error, 'offline', 'timeout')) throw error;
    // The laps aren't on this phone, but the layout that they matched at import is.
    return book.records().get('layout', session.layoutId) ?? null;
  }
}

/** A run at the wrong circuit has taught it a layout that lies somewhere else. */
async function removeStrayLayout({ book }: TeamContext, layoutId: string | null): Promise<void> {
  const records = book.records();
  const layout = records.get('layout', layoutId);
  const circuit = layout && findCircuit(records, layout.circuitId);
  if (!layout || !circuit || nearestCircuit([circuit], layout.startLine)) return;
  if (records.where('session', 'layoutId', layout.id).length === 0)
    await book.remove({ kind: 'layout', id: layout.id });
}

/** Gives a session another driver, kart, engine, setup or circuit. Its laps stay as they are. */
export async function correctSession(
  context: TeamContext,
  sessionId: string,
  assignment: Assignment,
): Promise<void> {
  const { book } = context;
  const { circuitId } = assignment;
  function currentSession(): Session {
    const session = book.records().get('session', sessionId);
    if (!session) throw new Failure('refused', 'This session has been deleted.');
    return session;
  }

  const before = currentSession();
  if (!circuitExists(book.records(), circuitId))
    throw new Failure('invalid', 'Choose a circuit', { field: 'circuitId' });

  const hasMoved = circuitId !== before.circuitId;
  const layoutId = hasMoved
    ? await ensureLayout(context, circuitId, await courseDriven(context, before))
    : before.layoutId;
  const setupId = await ensureSetup(context, assignment, before.startedAt);
  const record = { ...currentSession(), ...assignment, circuitId, layoutId, setupId };
  await book.save([{ kind: 'session', record }]);
  if (hasMoved) await removeStrayLayout(context, before.layoutId);
}

import type { Lap } from '../../../domain/records/session';
import { coalesce } from '../../lib/concurrency';
import { isFailure } from '../../lib/errors';
import { latestFirst } from '../../lib/order';
import type { Pause } from '../../telemetry/pause';
import { pauseForScreen } from '../pauseForScreen';
import type { RecordBook } from '../records/recordBook';
import type { Records } from '../records/records';
import { bestComparableLap } from '../sessions/referenceLap';
import { surfaceOf } from '../sessions/surface';
import type { RecordFiles } from './recordFiles';

// About a race weekend for a team of three.
const RECENT_SESSION_COUNT = 30;

function recentLaps(records: Records): Lap[] {
  return latestFirst(records.list('session'))
    .slice(0, RECENT_SESSION_COUNT)
    .flatMap((session) => records.where('lap', 'sessionId', session.id));
}

/** Each driver's fastest valid lap with samples, on each layout of each circuit, dry and wet. */
async function referenceLaps(records: Records, pause: Pause): Promise<Lap[]> {
  const bestLaps = new Map<string, Lap>();
  for (const session of records.list('session')) {
    const { driverId, circuitId, layoutId } = session;
    const key = [driverId, circuitId, layoutId, surfaceOf(records, session)].join('/');
    const lap = bestComparableLap(records, session);
    if (lap && lap.timeMs < (bestLaps.get(key)?.timeMs ?? Infinity)) bestLaps.set(key, lap);
    await pause(0);
  }
  return [...bestLaps.values()];
}

/** Gives the work of fetching the lap samples that the paddock will want without internet. */
export function createFetchAhead(book: RecordBook, files: RecordFiles): () => Promise<void> {
  const checkedKeys = new Set<string>();
  let doneFor: Records | null = null;

  return coalesce(async () => {
    const records = book.records();
    if (records === doneFor) return;

    const pause = pauseForScreen();
    const laps = [...(await referenceLaps(records, pause)), ...recentLaps(records)];
    for (const { id, sampleKey } of laps) {
      if (!sampleKey || checkedKeys.has(sampleKey) || !book.records().get('lap', id)) continue;
      await files.fetch(sampleKey).catch((error: unknown) => {
        // A team-mate may just have deleted the lap.
        if (!isFailure(error, 'refused')) throw error;
      });
      checkedKeys.add(sampleKey);
      await pause(0);
    }
    doneFor = records;
  });
}

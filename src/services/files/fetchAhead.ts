import { descending, sort } from 'd3-array';
import type { Lap } from '../../../domain/records/session';
import { isFailure } from '../../lib/errors';
import { pauseForScreen } from '../pauseForScreen';
import { isValidLap } from '../records/lapValidity';
import type { RecordBook } from '../records/recordBook';
import type { Records } from '../records/records';
import { coalesce } from '../turns';
import type { RecordFiles } from './recordFiles';

// About a race weekend for a team of three.
const RECENT_SESSION_COUNT = 30;

function recentLaps(records: Records): Lap[] {
  return sort(records.list('session'), (a, b) => descending(a.startedAt, b.startedAt))
    .slice(0, RECENT_SESSION_COUNT)
    .flatMap((session) => records.where('lap', 'sessionId', session.id));
}

/** Each driver's fastest valid lap with samples, on each layout of each circuit. */
async function referenceLaps(records: Records): Promise<Lap[]> {
  const pause = pauseForScreen();
  const bestLaps = new Map<string, Lap>();
  for (const { id, driverId, circuitId, layoutId } of records.list('session')) {
    const course = `${driverId}/${circuitId}/${layoutId}`;
    for (const lap of records.where('lap', 'sessionId', id)) {
      const isFaster = lap.timeMs < (bestLaps.get(course)?.timeMs ?? Infinity);
      if (isFaster && lap.sampleKey && isValidLap(records, lap)) bestLaps.set(course, lap);
    }
    await pause(0);
  }
  return [...bestLaps.values()];
}

/** Gives the work of fetching the lap samples that the paddock will want without internet. */
export function createFetchAhead(book: RecordBook, files: RecordFiles): () => Promise<void> {
  let doneFor: Records | null = null;

  return coalesce(async () => {
    const records = book.records();
    if (records === doneFor) return;

    const laps = new Set([...recentLaps(records), ...(await referenceLaps(records))]);
    const onPhone = new Set(await files.list());
    for (const { id, sampleKey } of laps) {
      if (!sampleKey || onPhone.has(sampleKey) || !book.records().get('lap', id)) continue;
      try {
        await files.read(sampleKey);
      } catch (error) {
        // A team-mate may just have deleted the lap.
        if (isFailure(error, 'refused')) continue;
        throw error;
      }
      const isPhoneFull = (await files.sizeOf(sampleKey)) === null;
      if (isPhoneFull) break;
    }
    doneFor = records;
  });
}

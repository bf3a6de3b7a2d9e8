import type { Write } from '../../../domain/sync';
import type { Records } from '../records/records';

/**
 * Another phone's import of the same run can have fewer laps than this phone's had. Rather than
 * wait for ever, a note on a lap that is gone moves to its session, and a verdict on it is dropped.
 */
export function withoutMissingLaps(writes: Write[], records: Records): Write[] {
  return writes.flatMap((write): Write[] => {
    if (write.action === 'remove') return [write];
    if (write.kind === 'lapValidity') return records.get('lap', write.record.id) ? [write] : [];
    if (write.kind !== 'note' || !records.get('session', write.record.sessionId)) return [write];

    const lapId = records.get('lap', write.record.lapId)?.id ?? null;
    return [{ ...write, record: { ...write.record, lapId } }];
  });
}

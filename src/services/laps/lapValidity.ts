import type { Lap } from '../../../domain/records/session';
import type { Records } from '../records/records';

/** A member's own verdict overrides the one made at import. */
export function isValidLap(records: Records, lap: Lap): boolean {
  return records.get('lapValidity', lap.id)?.valid ?? lap.valid;
}

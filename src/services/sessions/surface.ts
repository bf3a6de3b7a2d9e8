import type { Conditions, Session } from '../../../domain/records/session';
import type { Records } from '../records/records';

export type Surface = NonNullable<Conditions['surface']>;

/** Teams seldom note that a day was dry. */
export function surfaceOf(records: Records, session: Session): Surface {
  return records.get('conditions', session.id)?.surface ?? 'dry';
}

import type { Session } from '../../../domain/records/session';
import type { Setup } from '../../../domain/records/setup';
import { latestFirst } from '../../lib/order';
import type { Records } from '../records/records';
import { setupsOf } from './setupVersions';

export interface SetupVersion {
  setup: Setup;
  previous: Setup | null;
  isCurrent: boolean;
  /** The sessions that ran it, latest first. */
  sessions: Session[];
  pending: boolean;
}

/** A kart's versions, the current one first. */
export function setupHistory(records: Records, vehicleId: string): SetupVersion[] {
  return setupsOf(records, vehicleId)
    .map((setup, index, setups) => ({
      setup,
      previous: index === 0 ? null : setups[index - 1],
      isCurrent: index === setups.length - 1,
      sessions: latestFirst(records.where('session', 'setupId', setup.id)),
      pending: records.isPending('setup', setup.id),
    }))
    .reverse();
}

/** What a new version starts from: the named version or else the current, less deleted tyres. */
export function setupToCopy(
  records: Records,
  vehicleId: string,
  setupId: string | null,
): Setup | null {
  const setup = records.get('setup', setupId) ?? setupsOf(records, vehicleId).at(-1);
  if (!setup) return null;
  return { ...setup, tyreSetId: records.get('equipment', setup.tyreSetId)?.id ?? null };
}

import { ascending } from 'd3-array';
import type { Setup } from '../../../domain/records/setup';
import type { Records } from '../records/records';

/** A kart's setups, oldest first. The last is the current one. */
export function setupsOf(records: Records, vehicleId: string): Setup[] {
  return [...records.where('setup', 'vehicleId', vehicleId)].sort(
    (a, b) => ascending(a.createdAt, b.createdAt) || ascending(a.id, b.id),
  );
}

/** The version in force at that moment, or else the kart's first. */
export function setupInForce(records: Records, vehicleId: string, at: string): Setup | undefined {
  const setups = setupsOf(records, vehicleId);
  return setups.findLast(({ createdAt }) => createdAt <= at) ?? setups.at(0);
}

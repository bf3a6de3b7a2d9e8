import { isDeepStrictEqual } from 'node:util';
import type { Setup } from '../../../domain/records/setup';
import { Refusal } from '../http/refusal';
import type { EditContext } from './editContext';

export function setupIsFixed(): Refusal {
  return new Refusal(409, 'A saved setup can’t be changed or deleted. Save a new version instead.');
}

/** Whether the stored version has these settings, so that creating it again changes nothing. */
export async function repeatsStoredSetup(
  { stores, scope }: EditContext,
  setup: Setup,
): Promise<boolean> {
  const [stored] = await stores.records.get(scope, 'setup', [setup.id]);
  const { version, createdAt, createdBy, createdByName } = setup;
  return isDeepStrictEqual(setup, {
    ...stored.record,
    version,
    createdAt,
    createdBy,
    createdByName,
  });
}

/** Versions go only with their kart, so counting them gives the next number. */
export async function numberSetup(
  { stores, scope, author }: EditContext,
  setup: Setup,
): Promise<Setup> {
  const earlier = await stores.records.listHolding(scope, 'setup', 'vehicleId', [setup.vehicleId]);
  return {
    ...setup,
    version: earlier.length + 1,
    createdBy: author.id,
    createdByName: author.displayName,
  };
}

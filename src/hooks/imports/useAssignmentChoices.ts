import type { UseQueryResult } from '@tanstack/react-query';
import type { Driver } from '../../../domain/records/driver';
import type { Vehicle } from '../../../domain/records/garage';
import type { Setup } from '../../../domain/records/setup';
import { inNameOrder } from '../../lib/order';
import { engineName } from '../../services/garage/engines';
import { setupInForce, setupsOf } from '../../services/garage/setupVersions';
import type { Records } from '../../services/records/records';
import { useTeamRecords } from '../records/useRecords';

export interface AssignmentChoices {
  drivers: Driver[];
  /** Retired ones included. */
  karts: Vehicle[];
  engines: { id: string; name: string }[];
}

function choicesOf(shown: Records): AssignmentChoices {
  const records = shown.withoutCopies();
  const engines = records.list('engine').map((one) => ({ id: one.id, name: engineName(one) }));
  return {
    drivers: inNameOrder(records.list('driver')),
    karts: inNameOrder(records.list('vehicle')),
    engines: inNameOrder(engines),
  };
}

export function useAssignmentChoices(): UseQueryResult<AssignmentChoices> {
  return useTeamRecords(choicesOf);
}

/** Newest first. */
export function useSetupChoices(vehicleId: string): Setup[] {
  return (
    useTeamRecords((records) => setupsOf(records.withoutCopies(), vehicleId).reverse()).data ?? []
  );
}

/** The one version that all of these runs get by default, if there is one. */
export function useSetupInForce(
  vehicleId: string,
  runs: { startedAt: string | null }[],
): Setup | undefined {
  return useTeamRecords((records) => {
    const setups = runs.map(({ startedAt }) =>
      startedAt ? setupInForce(records.withoutCopies(), vehicleId, startedAt) : undefined,
    );
    return new Set(setups).size === 1 ? setups[0] : undefined;
  }).data;
}

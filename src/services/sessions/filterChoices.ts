import { inNameOrder } from '../../lib/order';
import { circuitName } from '../circuits/teamCircuits';
import type { Records } from '../records/records';
import type { SessionFilter } from './sessionFilter';

export interface Choice {
  id: string;
  name: string;
}

export interface FilterChoices {
  drivers: Choice[];
  karts: Choice[];
  /** Only those where the team has driven. */
  circuits: Choice[];
}

export function filterChoices(records: Records): FilterChoices {
  const circuitIds = new Set(records.list('session').map(({ circuitId }) => circuitId));
  return {
    drivers: inNameOrder(records.list('driver')),
    karts: inNameOrder(records.list('vehicle')),
    circuits: inNameOrder([...circuitIds].map((id) => ({ id, name: circuitName(records, id) }))),
  };
}

/** Lets go of a driver, kart or circuit that has been deleted since it was chosen. */
export function withinChoices(filter: SessionFilter, choices: FilterChoices): SessionFilter {
  return {
    driverId: choices.drivers.find(({ id }) => id === filter.driverId)?.id,
    vehicleId: choices.karts.find(({ id }) => id === filter.vehicleId)?.id,
    circuitId: choices.circuits.find(({ id }) => id === filter.circuitId)?.id,
    period: filter.period,
  };
}

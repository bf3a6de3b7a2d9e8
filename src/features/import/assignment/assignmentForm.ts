import { z } from 'zod';
import { idSchema } from '../../../../domain/fields';
import { circuitIdSchema } from '../../../../domain/records/circuit';
import type { Logger } from '../../../../domain/records/logger';
import { joinFacts } from '../../../helpers/format';
import type { AssignmentChoices } from '../../../hooks/imports/useAssignmentChoices';
import type { Assignment } from '../../../services/imports/importJob';

export const assignmentSchema: z.ZodType<Assignment, Assignment> = z.object({
  driverId: z.uuid('Choose a driver'),
  vehicleId: z.uuid('Choose a kart'),
  engineId: idSchema.nullable(),
  setupId: idSchema.nullable(),
  circuitId: circuitIdSchema.nullable(),
});

function byId<Item extends { id: string }>(items: Item[], id?: string | null): Item | undefined {
  return items.find((item) => item.id === id);
}

function onlyOne<Item>(items: Item[]): Item | undefined {
  return items.length === 1 ? items[0] : undefined;
}

/** What the logger was last used with, or else whatever the team has only one of. */
export function usualAssignment(choices: AssignmentChoices, logger?: Logger): Assignment {
  const { drivers, engines } = choices;
  const karts = choices.karts.filter(({ retired }) => !retired);
  // A logger that was last used without an engine stays without one.
  const engine = logger?.lastVehicleId ? byId(engines, logger.lastEngineId) : onlyOne(engines);
  return {
    driverId: (byId(drivers, logger?.lastDriverId) ?? onlyOne(drivers))?.id ?? '',
    vehicleId: (byId(karts, logger?.lastVehicleId) ?? onlyOne(karts))?.id ?? '',
    engineId: engine?.id ?? null,
    setupId: null,
    circuitId: null,
  };
}

/** An earlier assignment, without what has been deleted since. */
export function whatIsLeftOf(assignment: Assignment, choices: AssignmentChoices): Assignment {
  return {
    ...assignment,
    driverId: byId(choices.drivers, assignment.driverId)?.id ?? '',
    vehicleId: byId(choices.karts, assignment.vehicleId)?.id ?? '',
    engineId: byId(choices.engines, assignment.engineId)?.id ?? null,
  };
}

/** One line for beside the Import button, where the fields may be scrolled out of sight. */
export function assignmentSummary(values: Partial<Assignment>, choices: AssignmentChoices): string {
  const driver = byId(choices.drivers, values.driverId);
  const kart = byId(choices.karts, values.vehicleId);
  if (!driver) return kart ? 'Choose the driver first' : 'Choose the driver and kart first';
  if (!kart) return 'Choose the kart first';
  return joinFacts(driver.name, kart.name, byId(choices.engines, values.engineId)?.name);
}

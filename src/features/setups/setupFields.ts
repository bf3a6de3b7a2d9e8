import type { z } from 'zod';
import { setupSchema } from '../../../domain/records/setup';
import type { Keypad } from '../../components/ui';

/** The part of a setup that a mechanic fills in. */
export const setupSheetSchema = setupSchema.omit({
  id: true,
  vehicleId: true,
  version: true,
  createdAt: true,
  createdBy: true,
  createdByName: true,
});
export type SetupSheet = z.input<typeof setupSheetSchema>;

export type SetupGroup = 'Tyres' | 'Drive' | 'Chassis' | 'More' | 'Notes';

type Control =
  | { control: 'pressure' | 'gearing' | 'text' | 'notes' | 'tyreSet' }
  | { control: 'number'; unit: string; keypad: Keypad };

export type SetupField = { name: keyof SetupSheet; label: string; group: SetupGroup } & Control;

const number = (unit: string, keypad: Keypad): Control => ({ control: 'number', unit, keypad });

/** The form, a version's facts, the history and the comparison all follow this list. */
export const SETUP_FIELDS: SetupField[] = [
  { name: 'tyrePressureFrontBar', label: 'Front pressure', group: 'Tyres', control: 'pressure' },
  { name: 'tyrePressureRearBar', label: 'Rear pressure', group: 'Tyres', control: 'pressure' },

  { name: 'gearing', label: 'Gearing', group: 'Drive', control: 'gearing' },
  { name: 'carb', label: 'Carburettor', group: 'Drive', control: 'text' },

  { name: 'frontWidthMm', label: 'Front width', group: 'Chassis', ...number('mm', 'whole') },
  { name: 'rearWidthMm', label: 'Rear width', group: 'Chassis', ...number('mm', 'whole') },
  { name: 'rideHeight', label: 'Ride height', group: 'Chassis', control: 'text' },
  { name: 'camberDeg', label: 'Camber', group: 'Chassis', ...number('°', 'signed') },
  { name: 'casterDeg', label: 'Caster', group: 'Chassis', ...number('°', 'signed') },

  { name: 'toeMm', label: 'Toe', group: 'More', ...number('mm', 'signed') },
  { name: 'axle', label: 'Axle', group: 'More', control: 'text' },
  { name: 'frontHubs', label: 'Front hubs', group: 'More', control: 'text' },
  { name: 'rearHubs', label: 'Rear hubs', group: 'More', control: 'text' },
  { name: 'torsionBars', label: 'Torsion bars', group: 'More', control: 'text' },
  { name: 'seatPosition', label: 'Seat position', group: 'More', control: 'text' },
  { name: 'ballastKg', label: 'Ballast', group: 'More', ...number('kg', 'decimal') },
  { name: 'mainJet', label: 'Main jet', group: 'More', control: 'text' },
  { name: 'needle', label: 'Needle', group: 'More', control: 'text' },
  { name: 'plug', label: 'Plug', group: 'More', control: 'text' },
  { name: 'tyreSetId', label: 'Tyre set', group: 'More', control: 'tyreSet' },

  { name: 'notes', label: 'Notes', group: 'Notes', control: 'notes' },
];

export function fieldsIn(group: SetupGroup): SetupField[] {
  return SETUP_FIELDS.filter((field) => field.group === group);
}

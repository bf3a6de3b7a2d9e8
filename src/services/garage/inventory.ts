import type { Engine, Equipment, Vehicle } from '../../../domain/records/garage';
import { compareNames, inNameOrder } from '../../lib/order';
import type { Records } from '../records/records';
import { engineHours, engineName } from './engines';
import { runningTimeMs } from './runningTime';
import { serviceItems, type Machine } from './serviceItems';
import { tyreUse, type TyreUse } from './tyreSets';

export interface KartEntry {
  kart: Vehicle;
  sessionCount: number;
  runningMs: number;
  dueCount: number;
  pending: boolean;
}

export interface EngineEntry {
  engine: Engine;
  hours: number;
  dueCount: number;
  pending: boolean;
}

export interface EquipmentEntry {
  equipment: Equipment;
  tyreUse: TyreUse | null;
  pending: boolean;
}

export interface Inventory {
  karts: KartEntry[];
  retiredKarts: KartEntry[];
  engines: EngineEntry[];
  equipment: EquipmentEntry[];
}

function dueCount(records: Records, machine: Machine): number {
  return serviceItems(records, machine).filter(({ urgency }) => urgency === 'due').length;
}

export function kartEntry(records: Records, kart: Vehicle): KartEntry {
  return {
    kart,
    sessionCount: records.where('session', 'vehicleId', kart.id).length,
    runningMs: runningTimeMs(records.where('run', 'vehicleId', kart.id)),
    dueCount: kart.retired ? 0 : dueCount(records, { kind: 'vehicle', id: kart.id }),
    pending: records.isPending('vehicle', kart.id),
  };
}

function engineEntry(records: Records, engine: Engine): EngineEntry {
  return {
    engine,
    hours: engineHours(records, engine),
    dueCount: dueCount(records, { kind: 'engine', id: engine.id }),
    pending: records.isPending('engine', engine.id),
  };
}

export function equipmentEntry(records: Records, equipment: Equipment): EquipmentEntry {
  return {
    equipment,
    tyreUse: tyreUse(records, equipment),
    pending: records.isPending('equipment', equipment.id),
  };
}

export function equipmentEntries(records: Records): EquipmentEntry[] {
  return [...records.list('equipment')]
    .sort((a, b) => compareNames(a.kind, b.kind) || compareNames(a.name, b.name))
    .map((equipment) => equipmentEntry(records, equipment));
}

export function inventoryOf(records: Records): Inventory {
  const karts = inNameOrder(records.list('vehicle')).map((kart) => kartEntry(records, kart));
  return {
    karts: karts.filter(({ kart }) => !kart.retired),
    retiredKarts: karts.filter(({ kart }) => kart.retired),
    engines: [...records.list('engine')]
      .sort((a, b) => compareNames(engineName(a), engineName(b)))
      .map((engine) => engineEntry(records, engine)),
    equipment: equipmentEntries(records),
  };
}

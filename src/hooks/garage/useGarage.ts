import type { UseQueryResult } from '@tanstack/react-query';
import { useCallback } from 'react';
import { engineLog, type EngineLog } from '../../services/garage/engines';
import {
  equipmentEntries,
  equipmentEntry,
  inventoryOf,
  kartEntry,
  type EquipmentEntry,
  type Inventory,
  type KartEntry,
} from '../../services/garage/inventory';
import type { Records } from '../../services/records/records';
import { useTeamRecords } from '../records/useRecords';

export function useInventory(): UseQueryResult<Inventory> {
  return useTeamRecords(inventoryOf);
}

export function useKart(vehicleId: string | null): UseQueryResult<KartEntry | null> {
  const select = useCallback(
    (records: Records) => {
      const kart = records.get('vehicle', vehicleId);
      return kart ? kartEntry(records, kart) : null;
    },
    [vehicleId],
  );
  return useTeamRecords(select);
}

export function useEngine(engineId: string | null): UseQueryResult<EngineLog | null> {
  return useTeamRecords(useCallback((records) => engineLog(records, engineId), [engineId]));
}

export function useEquipment(equipmentId: string | null): UseQueryResult<EquipmentEntry | null> {
  const select = useCallback(
    (records: Records) => {
      const equipment = records.get('equipment', equipmentId);
      return equipment ? equipmentEntry(records, equipment) : null;
    },
    [equipmentId],
  );
  return useTeamRecords(select);
}

function choosableEquipment(records: Records): EquipmentEntry[] {
  return equipmentEntries(records.withoutCopies());
}

export function useAllEquipment(): UseQueryResult<EquipmentEntry[]> {
  return useTeamRecords(choosableEquipment);
}

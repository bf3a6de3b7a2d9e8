import type { Machine } from '../../services/garage/serviceItems';

export type EngineTab = 'details' | 'service' | 'files';
export type KartTab = EngineTab | 'setups';

/** A form without its record's id adds a new record. */
export type GarageRoutes = {
  Kart: { vehicleId: string; tab?: KartTab };
  KartForm: { vehicleId?: string };
  Engine: { engineId: string; tab?: EngineTab };
  EngineForm: { engineId?: string };
  Equipment: { equipmentId: string };
  EquipmentForm: { equipmentId?: string; newTyreSetId?: string };
  Setup: { setupId: string };
  /** It copies the current version, unless another is named. */
  SetupForm: { vehicleId: string; fromSetupId?: string };
  ServiceRecord: { recordId: string };
  NewServiceRecord: Machine;
  EditServiceRecord: { recordId: string };
};

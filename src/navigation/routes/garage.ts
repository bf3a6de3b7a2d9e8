export type GarageRoutes = {
  Kart: { vehicleId: string; tab?: 'details' | 'setups' | 'service' | 'files' };
  Engine: { engineId: string; tab?: 'details' | 'service' | 'files' };
};

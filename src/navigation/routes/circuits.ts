import type { Course, Position } from '../../../domain/records/circuit';

export type CircuitsRoutes = {
  Circuit: { circuitId: string };
  NewCircuit: { circuitId: string; course?: Course; centre?: Position };
};

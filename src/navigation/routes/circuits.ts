import type { Course, Position } from '../../../domain/records/circuit';

export type CircuitsRoutes = {
  Country: { countryCode: string | null };
  Region: { countryCode: string | null; region: string };
  NearMe: undefined;
  /** Without a layout, it opens on the one driven last. */
  Circuit: { circuitId: string; layoutId?: string | null };
  /** Once saved it goes back, or with `opensPage` on to the new circuit. */
  NewCircuit: { circuitId: string; course?: Course; centre?: Position; opensPage?: boolean };
  EditCircuit: { circuitId: string };
  /** Without a layout, it starts one from the listed outline. */
  LayoutForm: { circuitId: string; layoutId?: string };
};

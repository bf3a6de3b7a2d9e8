export type CircuitsRoutes = {
  Circuit: { circuitId: string };
};

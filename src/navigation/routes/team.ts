export type TeamRoutes = {
  DriverForm: { driverId?: string };
};

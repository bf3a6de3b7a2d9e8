export type OverviewRoutes = {
  Driver: { driverId: string };
};

export type TeamRoutes = {
  DriverForm: { driverId?: string };
  Member: { userId: string };
  RenameTeam: undefined;
};

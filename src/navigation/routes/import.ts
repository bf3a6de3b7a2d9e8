export type ImportRoutes = {
  Loggers: undefined;
  LoggerSetup: undefined;
  Import: { loggerId?: string };
  CorrectSession: { sessionId: string };
};

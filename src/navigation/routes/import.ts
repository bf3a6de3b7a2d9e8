export type ImportRoutes = {
  Loggers: undefined;
  LoggerSetup: undefined;
  /** Without a logger it imports from files. `jobIds` are those that have just been opened. */
  Import: { loggerId?: string; jobIds?: string[]; opensPicker?: boolean };
  AssignRun: { jobId: string };
  CorrectSession: { sessionId: string };
};

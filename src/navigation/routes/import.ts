export type ImportRoutes = {
  Loggers: undefined;
  LoggerSetup: undefined;
  Import: { loggerId: string };
  /** `jobIds` are the files that have just been picked or opened. */
  ImportFiles: { jobIds: string[] };
  AssignRun: { jobId: string };
  CorrectSession: { sessionId: string };
};

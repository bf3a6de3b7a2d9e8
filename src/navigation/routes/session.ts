export type SessionRoutes = {
  Session: { sessionId: string };
};

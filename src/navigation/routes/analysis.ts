export type AnalysisRoutes = {
  Analysis: { lapIds: string[]; referenceLapId?: string; corner?: number };
  RecordingMap: { sessionId: string };
};

import type { ChannelInfo } from '../../telemetry/channels';

export type AnalysisRoutes = {
  Analysis: { lapIds: string[]; referenceLapId?: string; corner?: number };
  RecordingMap: { sessionId: string };
  ViewEditor: { viewId?: string; channels: ChannelInfo[] };
};

import { exportSession, type ExportKind } from '../../services/export/exportSession';
import { useTeamData } from '../core/useTeamData';
import { usePreferences } from '../settings/usePreferences';
import { useShareFile, type ShareAction } from './useShareFile';

export function useExportSession(sessionId: string): ShareAction<ExportKind> {
  const { book, files } = useTeamData();
  const { speedUnit } = usePreferences();
  return useShareFile((pause, kind: ExportKind) =>
    exportSession(kind, { book, files, sessionId, speedUnit }, pause),
  );
}

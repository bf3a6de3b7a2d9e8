import { exportSession, type ExportKind } from '../../services/export/exportSession';
import { packHandover } from '../../services/handover/packHandover';
import { useTeamData } from '../core/useTeamData';
import { usePreferences } from '../settings/usePreferences';
import { useTeamContext } from '../teams/useTeamContext';
import { useShareFile, type ShareAction } from './useShareFile';

export function useHandOver(sessionId: string): ShareAction {
  const context = useTeamContext();
  return useShareFile((pause) => packHandover(context, sessionId, pause));
}

export function useExportSession(sessionId: string): ShareAction<ExportKind> {
  const { book, files } = useTeamData();
  const { speedUnit } = usePreferences();
  return useShareFile((pause, kind: ExportKind) =>
    exportSession(kind, { book, files, sessionId, speedUnit }, pause),
  );
}

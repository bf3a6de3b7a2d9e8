import { packHandover } from '../../services/handover/packHandover';
import { useShareFile, type ShareAction } from '../export/useShareFile';
import { useTeamContext } from '../imports/useTeamContext';

export function useHandOver(sessionId: string): ShareAction {
  const context = useTeamContext();
  return useShareFile((pause) => packHandover(context, sessionId, pause));
}

import type { TeamContext } from '../../services/teamContext';
import { useUser } from '../account/useAccount';
import { useServices } from '../core/useServices';
import { useTeamData } from '../core/useTeamData';

export function useTeamContext(): TeamContext {
  return { ...useTeamData(), user: useUser(), services: useServices() };
}

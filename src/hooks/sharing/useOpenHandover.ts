import { useMutation } from '@tanstack/react-query';
import { createLock } from '../../lib/concurrency';
import { isHandover, MAX_HANDOVER_BYTES } from '../../services/handover/handoverFile';
import { openHandover } from '../../services/handover/openHandover';
import { notAHandover } from '../../services/handover/refusals';
import { pauseForScreen } from '../../services/pauseForScreen';
import type { Action } from '../core/action';
import { useServices } from '../core/useServices';
import { useTeams } from '../teams/useTeam';
import { useTeamContext } from '../teams/useTeamContext';

// Each file must see what the one before it has stored.
const withLock = createLock();

/** The function resolves with the session's id. */
export function useOpenHandover(): (bytes: Uint8Array) => Promise<string> {
  const context = useTeamContext();
  const teams = useTeams() ?? [];
  return (bytes) => withLock(() => openHandover(context, teams, bytes, pauseForScreen()));
}

/** Opens the system's picker. It calls back even when the new session has replaced the caller. */
export function usePickHandover(onOpened: (sessionId: string) => void): Action {
  const { picker } = useServices();
  const open = useOpenHandover();
  return useMutation({
    async mutationFn() {
      const file = (await picker.pickDocuments({ multiple: false })).at(0);
      if (!file) return;
      if (file.size > MAX_HANDOVER_BYTES) throw notAHandover();
      const bytes = await file.read();
      if (!isHandover({ name: file.name, bytes })) throw notAHandover();
      onOpened(await open(bytes));
    },
  });
}

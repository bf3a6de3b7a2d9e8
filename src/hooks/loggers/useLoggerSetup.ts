import { useMutation } from '@tanstack/react-query';
import type { Logger, LoggerKind } from '../../../domain/records/logger';
import { addLogger, type FoundLogger } from '../../services/imports/savedLoggers';
import type { Action } from '../core/action';
import { useServices } from '../core/useServices';
import { useWorkspace } from '../core/useWorkspace';
import { useTeamContext } from '../teams/useTeamContext';

export function useUsualAddress(kind: LoggerKind): string {
  return useServices().loggers.defaultAddresses[kind];
}

export function useProbeLogger(): Action<Pick<Logger, 'kind' | 'address'>, FoundLogger> {
  const { wifi, loggers } = useServices();
  const { sync } = useWorkspace();
  return useMutation({
    async mutationFn(logger) {
      return { ...logger, ...(await wifi.holdDuring(() => loggers.clientFor(logger).probe())) };
    },
    // The server is out of reach while the Wi-Fi is held.
    onSettled: () => sync.request(),
  });
}

export function useAddLogger(): Action<FoundLogger & { name: string }> {
  const context = useTeamContext();
  return useMutation({ mutationFn: (logger) => addLogger(context, logger) });
}

export function useOpenSettings(): Action<'wifi' | 'app'> {
  const { wifi, links } = useServices();
  return useMutation({
    mutationFn: (page) => (page === 'wifi' ? wifi.openSettings() : links.openAppSettings()),
  });
}

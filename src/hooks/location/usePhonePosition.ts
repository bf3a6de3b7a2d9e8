import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import type { Position } from '../../../domain/records/circuit';
import { queryKeys } from '../../lib/queryKeys';
import type { LocationPermission } from '../../services/services';
import type { Action } from '../core/action';
import { useOnReturn } from '../core/useOnReturn';
import { useServices } from '../core/useServices';

interface PhonePosition {
  /** Undefined for the moment that the system takes to say. */
  permission: LocationPermission | undefined;
  position: Position | null;
  isLocating: boolean;
  /** Shows the system's prompt, so say first what the location is for. */
  ask: () => void;
  /** Where a denied permission can be given after all. */
  openSettings: () => void;
}

/** Where the phone is, if the user has allowed that. It never prompts by itself. */
export function usePhonePosition(): PhonePosition {
  const { location, links } = useServices();
  const permission = useQuery({
    queryKey: queryKeys.locationPermission(),
    queryFn: () => location.permission(),
  });
  const isGranted = permission.data === 'granted';
  const position = useQuery({
    queryKey: queryKeys.phonePosition(),
    queryFn: () => location.position(),
    enabled: isGranted,
  });
  const asking = useMutation({
    mutationFn: () => location.askPermission(),
    onSettled: () => permission.refetch(),
  });
  const opening = useMutation({ mutationFn: () => links.openAppSettings() });

  useOnReturn(() => Promise.all([permission.refetch(), isGranted && position.refetch()]));

  return {
    permission: permission.data,
    position: isGranted ? (position.data ?? null) : null,
    isLocating: position.isLoading,
    ask: () => asking.mutate(),
    openSettings: () => opening.mutate(),
  };
}

export function useLocateAgain(): Action {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => queryClient.refetchQueries({ queryKey: queryKeys.phonePosition() }),
  });
}

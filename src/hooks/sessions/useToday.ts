import { startOfToday } from 'date-fns/startOfToday';
import { useMemo, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

function onAppStateChange(listener: () => void): () => void {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

/** Renders again when the app comes back on a later day, since a tab stays mounted overnight. */
export function useToday(): Date {
  const todayMs = useSyncExternalStore(onAppStateChange, () => startOfToday().getTime());
  return useMemo(() => new Date(todayMs), [todayMs]);
}

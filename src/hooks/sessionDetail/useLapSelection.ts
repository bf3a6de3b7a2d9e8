import { useCallback, useState } from 'react';

/** Analysis has a colour for each of four traces. */
export const MOST_SELECTED_LAPS = 4;

export interface LapSelection {
  /** In the order of selecting. */
  lapIds: string[];
  isFull: boolean;
  toggle: (lapId: string) => void;
  clear: () => void;
}

function toggled(lapIds: string[], lapId: string): string[] {
  if (lapIds.includes(lapId)) return lapIds.filter((id) => id !== lapId);
  return [...lapIds, lapId].slice(0, MOST_SELECTED_LAPS);
}

export function useLapSelection(): LapSelection {
  const [lapIds, setLapIds] = useState<string[]>([]);
  return {
    lapIds,
    isFull: lapIds.length === MOST_SELECTED_LAPS,
    toggle: useCallback((lapId) => setLapIds((before) => toggled(before, lapId)), []),
    clear: () => setLapIds([]),
  };
}

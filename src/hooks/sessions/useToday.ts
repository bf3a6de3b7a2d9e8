import { startOfToday } from 'date-fns/startOfToday';
import { useReducer } from 'react';
import { useOnReturn } from '../core/useOnReturn';

/** Renders again when the user comes back to the app, since a tab stays mounted overnight. */
export function useToday(): Date {
  const [, renderAgain] = useReducer((count: number) => count + 1, 0);
  useOnReturn(renderAgain);
  return startOfToday();
}

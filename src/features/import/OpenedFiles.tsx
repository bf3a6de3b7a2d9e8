import type { ReactNode } from 'react';
import { useOpenedFiles } from '../../hooks/imports/useTakeFiles';
import { useShowTakenFiles } from './useShowTakenFiles';

/**
 * "Open with Kerbline". It mounts together with the navigator, and stores a file before it goes
 * anywhere, so navigation is ready even for the file that launched the app.
 */
export function OpenedFiles(): ReactNode {
  const { show, refusals } = useShowTakenFiles();
  useOpenedFiles((file) => show([file]));
  return refusals;
}

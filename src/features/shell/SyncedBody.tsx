import type { ReactElement, ReactNode } from 'react';
import { ScrollBody } from '../../components/ui';
import { usePullToRefresh } from '../../hooks/sync/useSync';

/** A scrolling page that syncs when it is pulled down. */
export function SyncedBody({ children }: { children: ReactNode }): ReactElement {
  return <ScrollBody refresh={usePullToRefresh()}>{children}</ScrollBody>;
}

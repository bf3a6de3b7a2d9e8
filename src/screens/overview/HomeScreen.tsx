import type { ReactElement } from 'react';
import { QueryView } from '../../components/ui';
import { FavoriteCircuits } from '../../features/circuits/FavoriteCircuits';
import { HomeHeader } from '../../features/home/HomeHeader';
import { ProgressLink } from '../../features/home/ProgressLink';
import { RecentSessions } from '../../features/home/RecentSessions';
import { UnfinishedImports } from '../../features/import/UnfinishedImports';
import { ServiceDue } from '../../features/service/ServiceDue';
import { NavyScreen } from '../../features/shell/NavyScreen';
import { useRecentSessions } from '../../hooks/sessions/useLatestSessions';
import { useToday } from '../../hooks/sessions/useToday';
import { usePullToRefresh } from '../../hooks/sync/useSync';

export function HomeScreen(): ReactElement {
  const recent = useRecentSessions();
  // Turns Saturday's "Today" into "Yesterday" on Sunday morning.
  useToday();

  return (
    <NavyScreen header={<HomeHeader />} refresh={usePullToRefresh()}>
      <UnfinishedImports />
      {/* The blocks all wait for the same first sync, so they share one loading or error state. */}
      <QueryView query={recent}>
        {(sessions) => (
          <>
            <ProgressLink />
            <RecentSessions sessions={sessions} />
            <ServiceDue />
            <FavoriteCircuits />
          </>
        )}
      </QueryView>
    </NavyScreen>
  );
}

import type { ReactElement } from 'react';
import { HomeHeader } from '../../features/home/HomeHeader';
import { ProgressLink } from '../../features/home/ProgressLink';
import { RecentSessions } from '../../features/home/RecentSessions';
import { UnfinishedImports } from '../../features/import/UnfinishedImports';
import { ServiceDue } from '../../features/service/ServiceDue';
import { NavyScreen } from '../../features/shell/NavyScreen';
import { useToday } from '../../hooks/sessions/useToday';
import { usePullToRefresh } from '../../hooks/sync/usePullToRefresh';

export function HomeScreen(): ReactElement {
  // Turns Saturday's "Today" into "Yesterday" on Sunday morning.
  useToday();
  return (
    <NavyScreen header={<HomeHeader />} refresh={usePullToRefresh()}>
      <UnfinishedImports />
      <ProgressLink />
      <RecentSessions />
      <ServiceDue />
    </NavyScreen>
  );
}

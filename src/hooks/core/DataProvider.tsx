import { QueryClientProvider, type QueryClient } from '@tanstack/react-query';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { createAccount, type Account } from '../../services/account/account';
import type { Services } from '../../services/services';
import { createUserStore } from '../../stores/userStore';
import { DataContext, type Data } from './dataContext';
import { createQueryClient, mirrorRecords } from './queryClient';
import { useOnReturn } from './useOnReturn';

function createData(services: Services, queryClient: QueryClient): Data {
  const account = createAccount(services);
  account.state.subscribe(({ workspace }) => {
    // Nothing that was cached for one user may reach the next.
    queryClient.removeQueries();
    if (!workspace) return;
    mirrorRecords(queryClient, workspace);
    workspace.sync.start();
  });
  return { services, account, userStore: createUserStore(account) };
}

function useAppLifetime(account: Account): void {
  useEffect(() => {
    void account.restore();
    return () => void account.close();
  }, [account]);
  useOnReturn(() => account.state.getState().workspace?.sync.request());
}

interface Props {
  /** Read once, at the first render. */
  services: Services;
  children: ReactNode;
}

/** Owns the data layer for as long as the app is mounted. */
export function DataProvider({ services, children }: Props): ReactElement {
  const [queryClient] = useState(() => createQueryClient(services.crashReporter));
  const [data] = useState(() => createData(services, queryClient));
  useAppLifetime(data.account);

  return (
    <QueryClientProvider client={queryClient}>
      <DataContext value={data}>{children}</DataContext>
    </QueryClientProvider>
  );
}

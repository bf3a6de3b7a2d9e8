import { createContext, useContext } from 'react';
import { useStore, type StoreApi } from 'zustand';
import type { Account } from '../../services/account/account';
import type { Services } from '../../services/services';
import type { UserState } from '../../stores/userStore';

export interface Data {
  services: Services;
  account: Account;
  userStore: StoreApi<UserState>;
}

export const DataContext = createContext<Data | null>(null);

export function useData(): Data {
  const data = useContext(DataContext);
  if (!data) throw new Error('This hook needs a <DataProvider> above it.');
  return data;
}

export function useUserState<Selected>(select: (state: UserState) => Selected): Selected {
  return useStore(useData().userStore, select);
}

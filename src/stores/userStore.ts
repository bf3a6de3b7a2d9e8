import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Team } from '../../domain/teams';
import type { Account, AccountStatus } from '../services/account/account';
import type { Workspace } from '../services/account/workspace';
import type { TeamData } from '../services/teams/teamData';

/** Who is signed in, and which team they are looking at. */
export interface UserState {
  status: AccountStatus;
  workspace: Workspace | null;
  teams: readonly Team[] | null;
  currentTeam: Team | null;
  /** These outlast a sign-out or the loss of the team, for the screens that are on their way out. */
  lastWorkspace: Workspace | null;
  lastTeam: { team: Team; data: TeamData } | null;
}

export function createUserStore(account: Account): StoreApi<UserState> {
  function read(before?: UserState): UserState {
    const { status, workspace } = account.state.getState();
    const { list = null, currentId = null } = workspace?.teams.state.getState() ?? {};
    const team = list?.find(({ id }) => id === currentId) ?? null;
    const current = workspace && team && { team, data: workspace.teams.dataOf(team.id) };
    const isNewSignIn = workspace !== null && workspace !== before?.lastWorkspace;
    return {
      status,
      workspace,
      teams: list,
      currentTeam: team,
      lastWorkspace: workspace ?? before?.lastWorkspace ?? null,
      lastTeam: current ?? (isNewSignIn ? null : (before?.lastTeam ?? null)),
    };
  }

  const store = createStore(() => read());
  account.state.subscribe(({ workspace }) => {
    workspace?.teams.state.subscribe(() => store.setState(read));
    store.setState(read);
  });
  return store;
}

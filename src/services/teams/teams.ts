import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Team } from '../../../domain/teams';
import { createLock } from '../../lib/concurrency';
import { Failure } from '../../lib/errors';
import { listTeams } from '../api/teamCalls';
import { openTeamData, type TeamData } from './teamData';
import type { UserContext } from './userContext';

interface TeamsState {
  /** Null until the server has been asked once. */
  list: readonly Team[] | null;
  currentId: string | null;
}

/** The user's teams as last heard from the server, each with its data on this phone. */
export interface Teams {
  state: StoreApi<TeamsState>;
  dataOf(teamId: string): TeamData;
  /** The current team's comes first. */
  allData(): TeamData[];
  /** Calls back with each team's data, now and whenever a team is added. */
  onEachData(listener: (data: TeamData) => void): void;

  refresh(): Promise<void>;
  select(teamId: string | null): Promise<void>;
  /** Takes a team that the server has just answered with. `enter` also makes it the current one. */
  put(team: Team): Promise<Team>;
  enter(team: Team): Promise<Team>;
  drop(teamId: string): Promise<void>;
}

function withTeam(list: TeamsState['list'], team: Team): Team[] {
  if (!list?.some(({ id }) => id === team.id)) return [...(list ?? []), team];
  return list.map((known) => (known.id === team.id ? team : known));
}

export async function openTeams(context: UserContext): Promise<Teams> {
  const stored = await context.jsonStore.read<TeamsState>('teamList');
  const state = createStore<TeamsState>(() => stored ?? { list: null, currentId: null });
  const dataById = new Map<string, TeamData>();
  const listeners: ((data: TeamData) => void)[] = [];
  const withLock = createLock();

  async function openMissing(list: readonly Team[]): Promise<void> {
    for (const { id } of list.filter((team) => !dataById.has(team.id))) {
      const data = await openTeamData(context, id);
      dataById.set(id, data);
      for (const listener of listeners) listener(data);
    }
  }

  async function keep(wanted: TeamsState): Promise<void> {
    const ids = new Set(wanted.list?.map(({ id }) => id));
    const isMember = wanted.currentId !== null && ids.has(wanted.currentId);
    const next = { list: wanted.list, currentId: isMember ? wanted.currentId : null };
    if (JSON.stringify(next) === JSON.stringify(state.getState())) return;

    await openMissing(next.list ?? []);
    // Erased while the stored list still names them, so an interrupted erase is repeated.
    const dropped = [...dataById.values()].filter(({ teamId }) => !ids.has(teamId));
    for (const data of dropped) await data.erase();
    await context.jsonStore.write({ teamList: next });
    for (const { teamId } of dropped) dataById.delete(teamId);
    state.setState(next);
  }

  function update(change: (now: TeamsState) => Partial<TeamsState>): Promise<void> {
    return withLock(() => keep({ ...state.getState(), ...change(state.getState()) }));
  }

  async function refresh(): Promise<void> {
    const before = state.getState().list;
    const list = await listTeams(context.api);
    await withLock(async () => {
      // This answer may be older than a team that was created or joined meanwhile.
      if (state.getState().list !== before) return;
      await keep({ ...state.getState(), list });
      for (const { name } of before?.filter(({ id }) => !dataById.has(id)) ?? [])
        await context.onNotice(`You’re no longer in ${name}, so it has left this phone.`);
    });
  }

  await openMissing(stored?.list ?? []);
  return {
    state,
    refresh,
    dataOf(teamId) {
      const data = dataById.get(teamId);
      if (!data) throw new Failure('refused', 'You’re no longer in this team.');
      return data;
    },
    allData() {
      const rank = ({ teamId }: TeamData): number =>
        teamId === state.getState().currentId ? 0 : 1;
      return [...dataById.values()].sort((a, b) => rank(a) - rank(b));
    },
    onEachData(listener) {
      listeners.push(listener);
      dataById.forEach((data) => listener(data));
    },

    select: (currentId) => update(() => ({ currentId })),
    drop: (teamId) => update(({ list }) => ({ list: list && list.filter((t) => t.id !== teamId) })),
    async put(team) {
      await update(({ list }) => ({ list: withTeam(list, team) }));
      return team;
    },
    async enter(team) {
      await update(({ list }) => ({ list: withTeam(list, team), currentId: team.id }));
      return team;
    },
  };
}
